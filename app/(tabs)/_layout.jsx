export { default } from '@/components/shell/MainTabs';
