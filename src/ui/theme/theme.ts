import type { Stage } from '@/domain/types';

import { ACCENT_COLORS, NEUTRAL_COLORS, STAGE_COLORS } from './tokens';

export type ColorScheme = 'light' | 'dark';
export type AccentName = keyof typeof ACCENT_COLORS;
export type ColorName =
  keyof typeof NEUTRAL_COLORS.light | keyof typeof ACCENT_COLORS.green.light | 'brand';

export interface StageColors {
  fill: string;
  text: string;
  container: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  getStageColors: (stage: Stage) => StageColors;
}

export const ACCENT_NAMES = Object.keys(ACCENT_COLORS) as AccentName[];

/** The value that identifies an accent in the settings. */
export function getAccentHex(accentName: AccentName): string {
  return ACCENT_COLORS[accentName].light.primary;
}

export function findAccentName(accentHex: string): AccentName {
  return ACCENT_NAMES.find((accentName) => getAccentHex(accentName) === accentHex) ?? 'green';
}

export function createTheme(scheme: ColorScheme, accentName: AccentName): Theme {
  const accent = ACCENT_COLORS[accentName];
  return {
    scheme,
    colors: { ...NEUTRAL_COLORS[scheme], ...accent[scheme], brand: accent.brand },
    getStageColors: (stage) => ({ fill: STAGE_COLORS[stage].fill, ...STAGE_COLORS[stage][scheme] }),
  };
}
