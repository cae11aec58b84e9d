export { default } from '@/components/course/LessonSheet';
