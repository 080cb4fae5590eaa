export { TemplateScreen as default } from '@/features/programs/templates/screens/template-screen';
