export { ProgramScreen as default } from '@/features/programs/screens/program-screen';
