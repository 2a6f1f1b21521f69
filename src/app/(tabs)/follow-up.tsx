export { IndividualListScreen as default } from '@/features/followUp/list/IndividualListScreen';
