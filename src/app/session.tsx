export { SessionScreen as default } from '@/features/session/screens/session-screen';
