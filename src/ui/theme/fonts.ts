import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './tokens';

export const FONT_SOURCES: Record<string, FontSource> = {
  [FONT_FAMILIES.regular]: require('../../../assets/fonts/Inter-Regular.ttf'),
  [FONT_FAMILIES.semibold]: require('../../../assets/fonts/Inter-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('../../../assets/fonts/Inter-Bold.ttf'),
  [FONT_FAMILIES.mono]: IBMPlexMono_600SemiBold,
};
