export { GymsScreen as default } from '@/features/gyms/screens/gyms-screen';
