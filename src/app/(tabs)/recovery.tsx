export { RecoveryScreen as default } from '@/features/recovery/screens/recovery-screen';
