export { PastSessionScreen as default } from '@/features/history/screens/past-session-screen';
