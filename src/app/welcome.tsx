export { WelcomeScreen as default } from '@/features/settings/WelcomeScreen';
