export { SummaryScreen as default } from '@/features/summary/screens/summary-screen';
