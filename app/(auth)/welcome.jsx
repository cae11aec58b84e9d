export { default } from '@/components/signIn/WelcomeScreen';
