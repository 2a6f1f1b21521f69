export { EditMeasurementScreen as default } from '@/features/calculator/EditMeasurementScreen';
