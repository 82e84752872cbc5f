export { ClaimScreen as default } from '@/features/operator/application/application-screen';
