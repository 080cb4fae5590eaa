export { GymEditorScreen as default } from '@/features/gyms/screens/gym-editor-screen';
