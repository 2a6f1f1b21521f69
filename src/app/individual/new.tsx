export { AddIndividualScreen as default } from '@/features/followUp/individualForm/AddIndividualScreen';
