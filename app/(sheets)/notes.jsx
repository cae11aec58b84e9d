export { default } from '@/components/calendar/NotesSheet';
