export { default } from '@/components/patterns/PatternsScreen';
