export { ImportScreen as default } from '@/features/import/screens/import-screen';
