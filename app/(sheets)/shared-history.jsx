export { default } from '@/components/assistant/SharedHistorySheet';
