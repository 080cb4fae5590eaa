export { EditProgramScreen as default } from '@/features/programs/editor/screens/editor-screens';
