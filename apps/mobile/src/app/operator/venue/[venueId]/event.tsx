export { EventScreen as default } from '@/features/operator/events/event-screen';
