export { CalculatorListScreen as default } from '@/features/calculator/CalculatorListScreen';
