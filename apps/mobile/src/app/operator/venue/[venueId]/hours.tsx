export { HoursScreen as default } from '@/features/operator/hours/hours-screen';
