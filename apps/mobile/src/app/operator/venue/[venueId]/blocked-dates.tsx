export { BlockedDatesScreen as default } from '@/features/operator/bookings/blocked-dates-screen';
