export { LibraryScreen as default } from '@/features/exercises/screens/library-screen';
