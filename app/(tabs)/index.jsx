export { default } from '@/components/today/TodayScreen';
