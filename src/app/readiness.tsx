export { ReadinessScreen as default } from '@/features/readiness/screens/readiness-screen';
