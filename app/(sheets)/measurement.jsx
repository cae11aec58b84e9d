export { default } from '@/components/measurements/MeasurementSheet';
