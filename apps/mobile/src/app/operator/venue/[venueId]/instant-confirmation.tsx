export { InstantConfirmationScreen as default } from '@/features/operator/bookings/instant-confirmation-screen';
