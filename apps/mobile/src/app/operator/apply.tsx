export { ApplicationScreen as default } from '@/features/operator/application/application-screen';
