export { WeeklySpecialScreen as default } from '@/features/operator/specials/weekly-special-screen';
