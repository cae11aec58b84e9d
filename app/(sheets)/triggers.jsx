export { TriggersSheet as default } from '@/components/lists/ListSheet';
