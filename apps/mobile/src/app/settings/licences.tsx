export { LicencesScreen as default } from '@/features/account/licences-screen';
