export { default } from '@/components/assistant/AskScreen';
