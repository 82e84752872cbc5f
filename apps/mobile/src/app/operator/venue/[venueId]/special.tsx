export { SpecialScreen as default } from '@/features/operator/specials/special-screen';
