export { EventsScreen as default } from '@/features/operator/events/events-screen';
