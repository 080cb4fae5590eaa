export { LogLinkScreen as default } from '@/features/voice/screens/link-screens';
