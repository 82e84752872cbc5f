export { BookingFormScreen as default } from '@/features/booking/form/booking-form-screen';
