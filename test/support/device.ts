import { runInThisContext } from 'node:vm';

import { getLocales } from 'expo-localization';
import { Dimensions } from 'react-native';

import { resetStorage } from '../fixtures/storage';

export const TODAY = '2026-03-10';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Jest gives each test file a copy of `process.env`, and only the original sets the time zone. */
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const hostTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

export function setTimeZone(timeZone: string): void {
  hostEnvironment.TZ = timeZone;
}

export function restoreTimeZone(): void {
  setTimeZone(hostTimeZone);
}

/** `localDateTime` is `YYYY-MM-DDTHH:mm` in the current time zone. No timer fires. */
export function setClock(localDateTime: string): void {
  jest.setSystemTime(new Date(localDateTime));
}

export function setDeviceLanguage(languageTag: string): void {
  (getLocales as jest.Mock).mockReturnValue([{ languageTag }]);
}

export function setWindowMetrics(width: number, height: number, fontScale = 1): void {
  const metrics = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window: metrics, screen: metrics });
}

export async function resetDevice(): Promise<void> {
  await resetStorage();
  setDeviceLanguage('en-US');
  setWindowMetrics(390, 844);
}
