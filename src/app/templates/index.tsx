export { TemplatesScreen as default } from '@/features/programs/templates/screens/templates-screen';
