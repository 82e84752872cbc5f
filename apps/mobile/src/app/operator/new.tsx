export { NewVenueScreen as default } from '@/features/operator/profile/profile-screen';
