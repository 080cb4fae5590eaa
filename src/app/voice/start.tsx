export { StartLinkScreen as default } from '@/features/voice/screens/link-screens';
