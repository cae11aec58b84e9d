export { default } from '@/components/checkUps/CheckUpSheet';
