import AsyncStorage from '@react-native-async-storage/async-storage';

import { calculateMeasurement } from '@/domain/followUp/measurements';
import { createEmptyInputs } from '@/domain/form/formState';
import type { Individual, IndividualHistory, Inputs, Measurement, ModuleId } from '@/domain/types';
import { getHistoryKey, readHistories, writeHistory } from '@/storage/historyRepository';
import { createDefaultSettings, type Settings } from '@/storage/settingsSchema';
import { writeValue } from '@/storage/storedValue';

const CREATED_AT = '2026-01-01T12:00:00.000Z';

export const SETTINGS_KEY = 'settings';
export const INDIVIDUAL_ID = 'patient-a';
export const INDIVIDUAL_URL = `/individual/${INDIVIDUAL_ID}`;
export const FIRST_RECORD_URL = `${INDIVIDUAL_URL}/measurement/${INDIVIDUAL_ID}-0`;

export interface MeasurementSeed extends Partial<Inputs> {
  date: string;
  module?: ModuleId;
}

/**
 * Defaults to "Patient A", male, without a birth year, and to CKD-EPI 2021 creatinine at age 60.
 * The measurements count as entered in the order of `seeds`.
 */
export function buildHistory(
  overrides: Partial<Individual> = {},
  seeds: MeasurementSeed[] = [],
): IndividualHistory {
  const individual: Individual = {
    id: INDIVIDUAL_ID,
    label: 'Patient A',
    sex: 'male',
    birthYear: null,
    notes: '',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
  const measurements = seeds.map(({ date, module = 'ckdepi2021cr', ...inputs }, index) =>
    calculateMeasurement(individual, {
      id: `${individual.id}-${index}`,
      date,
      module,
      inputs: { ...createEmptyInputs('mg/dL'), ageYears: 60, ...inputs },
      createdAt: new Date(Date.parse(CREATED_AT) + index * 1000).toISOString(),
    }),
  );
  return { individual, measurements };
}

/** One history without measurements per label, with the first as the most recently active. */
export function buildEmptyHistories(labels: string[]): IndividualHistory[] {
  return labels.map((label, index) => {
    const updatedAt = new Date(Date.parse(CREATED_AT) - index * 1000).toISOString();
    return buildHistory({ id: `individual-${index}`, label, updatedAt });
  });
}

export async function storeHistories(histories: IndividualHistory[]): Promise<void> {
  await Promise.all(histories.map(writeHistory));
}

/** Stores the English defaults, with the disclaimer accepted, and `overrides`. */
export function storeSettings(overrides: Partial<Settings>): Promise<void> {
  const settings = { ...createDefaultSettings('en'), disclaimerAcceptedAt: CREATED_AT };
  return writeValue(SETTINGS_KEY, { ...settings, ...overrides });
}

/** Stores the first half of the JSON text of `history`, and resolves to that text. */
export async function storeTruncatedHistory(history: IndividualHistory): Promise<string> {
  const text = JSON.stringify({ schemaVersion: 1, ...history });
  const truncatedText = text.slice(0, text.length / 2);
  await AsyncStorage.setItem(getHistoryKey(history.individual.id), truncatedText);
  return truncatedText;
}

export async function readStoredHistories(): Promise<IndividualHistory[]> {
  return [...(await readHistories()).histories.values()];
}

export async function readStoredMeasurements(): Promise<Measurement[]> {
  return (await readStoredHistories()).flatMap(({ measurements }) => measurements);
}

export function failNextStorageCall(
  method: 'getAllKeys' | 'getItem' | 'removeItem' | 'setItem',
): void {
  jest
    .mocked(AsyncStorage[method])
    .mockRejectedValueOnce(new Error(`${method} failed: SQLITE_FULL.`));
}
