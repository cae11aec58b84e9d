export { SymptomsSheet as default } from '@/components/lists/ListSheet';
