import * as z from 'zod/mini';

import { CREATININE_UNITS, UNIT_SYSTEMS } from '@/domain/types';
import { LANGUAGES, type Language } from '@/i18n/languages';
import { ACCENT_COLORS, THEME_PREFERENCES } from '@/ui/theme/tokens';

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES),
  /** The light `primary` color of the accent. */
  accent: z.string().check(z.regex(/^#[0-9A-F]{6}$/i)),
  unitSystem: z.enum(UNIT_SYSTEMS),
  creatinineUnit: z.enum(CREATININE_UNITS),
  adsSuppressedUntil: z.nullable(z.iso.datetime()),
  analyticsOptOut: z.boolean(),
  disclaimerAcceptedAt: z.nullable(z.iso.datetime()),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(language: Language): Settings {
  return {
    language,
    theme: 'system',
    accent: ACCENT_COLORS.green.light.primary,
    unitSystem: 'metric',
    creatinineUnit: 'mg/dL',
    adsSuppressedUntil: null,
    analyticsOptOut: false,
    disclaimerAcceptedAt: null,
  };
}
