export { PlanScreen as default } from '@/features/programs/screens/plan-screen';
