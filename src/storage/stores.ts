import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Language } from '@/i18n/languages';

import { createFollowUpStore, type FollowUpState } from './followUpStore';
import type { Settings } from './settingsSchema';
import { createSettingsStore, type SettingsState } from './settingsStore';

interface Stores {
  settings: StoreApi<SettingsState>;
  followUp: StoreApi<FollowUpState>;
}

export function createStores(deviceLanguage: Language): Stores {
  return { settings: createSettingsStore(deviceLanguage), followUp: createFollowUpStore() };
}

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider.');
  return stores;
}

export function useSettingsStore<Slice>(selectSlice: (state: SettingsState) => Slice): Slice {
  return useStore(useStores().settings, selectSlice);
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useSettingsStore((state) => state.settings[key]);
}

export function useFollowUpStore<Slice>(selectSlice: (state: FollowUpState) => Slice): Slice {
  return useStore(useStores().followUp, selectSlice);
}
