export { default } from '@/components/guides/GuideScreen';
