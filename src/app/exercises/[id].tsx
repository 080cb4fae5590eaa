export { ExerciseScreen as default } from '@/features/exercises/screens/exercise-screen';
