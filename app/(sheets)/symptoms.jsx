export { default } from '@/components/profile/SymptomsSheet';
