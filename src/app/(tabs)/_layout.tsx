export { OnboardedTabs as default } from '@/features/onboarding/components/onboarded-tabs';
