export { OfferScreen as default } from '@/features/operator/offers/offer-screen';
