export { default } from '@/components/course/MyPlanSheet';
