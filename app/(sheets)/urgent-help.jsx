export { default } from '@/components/assistant/UrgentHelpSheet';
