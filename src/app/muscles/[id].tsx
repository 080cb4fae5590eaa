export { MuscleScreen as default } from '@/features/recovery/screens/muscle-screen';
