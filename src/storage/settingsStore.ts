import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Language } from '@/i18n/languages';

import { createSerialQueue } from './scheduling';
import { createDefaultSettings, settingsSchema, type Settings } from './settingsSchema';
import { readValue, writeValue, type UnreadableValue } from './storedValue';

const SETTINGS_KEY = 'settings';

export interface SettingsState {
  isLoaded: boolean;
  settings: Settings;
  /** While this is set, changes apply in memory only and analytics stay off. */
  unreadableValue: UnreadableValue | null;
  load: () => Promise<void>;
  /** Applies at once and keeps the change in memory even when the write rejects. */
  update: (changes: Partial<Settings>) => Promise<void>;
  /** Replaces the unreadable value with the settings in memory. */
  discardUnreadableValue: () => Promise<void>;
}

export function createSettingsStore(deviceLanguage: Language): StoreApi<SettingsState> {
  const enqueue = createSerialQueue();

  return createStore<SettingsState>((set, get) => ({
    isLoaded: false,
    settings: createDefaultSettings(deviceLanguage),
    unreadableValue: null,

    load: () =>
      enqueue(async () => {
        const outcome = await readValue(SETTINGS_KEY, (json) => settingsSchema.parse(json));
        const settings = outcome.status === 'loaded' ? outcome.value : get().settings;
        const unreadableValue = outcome.status === 'unreadable' ? outcome.unreadable : null;
        const analyticsOptOut = settings.analyticsOptOut || unreadableValue !== null;
        set({ isLoaded: true, settings: { ...settings, analyticsOptOut }, unreadableValue });
      }),

    update: (changes) => {
      set({ settings: { ...get().settings, ...changes } });
      return enqueue(async () => {
        if (!get().unreadableValue) await writeValue(SETTINGS_KEY, get().settings);
      });
    },

    discardUnreadableValue: () =>
      enqueue(async () => {
        await writeValue(SETTINGS_KEY, get().settings);
        set({ unreadableValue: null });
      }),
  }));
}
