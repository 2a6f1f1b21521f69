import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import type { IndividualHistory, ModuleId } from '@/domain/types';
import { AppProviders } from '@/features/shell/AppProviders';
import type { Settings } from '@/storage/settingsSchema';

import { waitForTransitions } from './actions';
import { setClock, TODAY } from './device';
import { createFakeFileExport, type FakeFileExport } from './fakeFileExport';
import { storeHistories, storeSettings } from './storedData';
import { createFakeAds, type FakeAds } from '../../dev/fakeAds';
import { createFakeAnalytics, type FakeAnalytics } from '../../dev/fakeAnalytics';

export interface FakeServices {
  ads: FakeAds;
  analytics: FakeAnalytics;
  fileExport: FakeFileExport;
}

interface RenderOptions extends Partial<FakeServices> {
  url?: string;
  /** Null stores no settings, as on a first launch. */
  settings?: Partial<Settings> | null;
  histories?: IndividualHistory[];
  /** The local time at launch, `YYYY-MM-DDTHH:mm`. */
  now?: string;
}

async function mountApp(url: string, overrides?: Partial<FakeServices>): Promise<FakeServices> {
  const services = {
    ads: createFakeAds(),
    analytics: createFakeAnalytics(),
    fileExport: createFakeFileExport(),
    ...overrides,
  };
  renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await waitForTransitions();
  return services;
}

/** Seeds storage and launches the app under fake timers, by default at 10:00 on `TODAY`. */
export async function renderApp({
  url = '/',
  settings = {},
  histories = [],
  now = `${TODAY}T10:00`,
  ...services
}: RenderOptions = {}): Promise<FakeServices> {
  jest.useFakeTimers();
  setClock(now);
  if (settings) await storeSettings(settings);
  await storeHistories(histories);
  return mountApp(url, services);
}

export function renderCalculator(
  moduleId: ModuleId = 'ckdepi2021cr',
  options?: Omit<RenderOptions, 'url'>,
): Promise<FakeServices> {
  return renderApp({ url: `/calculator/${moduleId}`, ...options });
}

/** Unmounts the app and launches it again. Only AsyncStorage and the clock carry over. */
export function restartApp(url = '/'): Promise<FakeServices> {
  screen.unmount();
  return mountApp(url);
}
