export { SubscriptionScreen as default } from '@/features/billing/screens/subscription-screen';
