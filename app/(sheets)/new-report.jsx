export { default } from '@/components/reports/NewReportSheet';
