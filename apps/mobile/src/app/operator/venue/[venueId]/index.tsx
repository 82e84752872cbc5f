export { OverviewScreen as default } from '@/features/operator/overview/overview-screen';
