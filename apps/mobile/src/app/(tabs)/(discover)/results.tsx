export { ResultsScreen as default } from '@/features/discover/results-screen';
