export { HistoryScreen as default } from '@/features/history/screens/history-screen';
