export { BookingTypesScreen as default } from '@/features/operator/bookings/booking-types-screen';
