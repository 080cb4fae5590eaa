export { LicencesScreen as default } from '@/features/licences/screens/licences-screen';
