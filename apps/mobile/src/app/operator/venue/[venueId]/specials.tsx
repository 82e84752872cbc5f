export { SpecialsScreen as default } from '@/features/operator/specials/specials-screen';
