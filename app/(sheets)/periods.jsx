export { default } from '@/components/bleeding/PeriodsSheet';
