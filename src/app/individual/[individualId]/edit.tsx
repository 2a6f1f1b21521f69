export { EditIndividualScreen as default } from '@/features/followUp/individualForm/EditIndividualScreen';
