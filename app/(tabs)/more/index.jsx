export { default } from '@/components/more/MoreScreen';
