export { ProfileScreen as default } from '@/features/operator/profile/profile-screen';
