export { default } from '@/components/onboarding/QuestionsSheet';
