export { IndividualScreen as default } from '@/features/followUp/detail/IndividualScreen';
