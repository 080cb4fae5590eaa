export { SessionColumnsScreen as default } from '@/features/tablet/screens/session-columns-screen';
