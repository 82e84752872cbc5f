export { OffersScreen as default } from '@/features/operator/offers/offers-screen';
