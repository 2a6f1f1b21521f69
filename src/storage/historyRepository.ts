import AsyncStorage from '@react-native-async-storage/async-storage';

import type { IndividualHistory } from '@/domain/types';

import { historySchema } from './historySchema';
import { forEachInTimeSlices } from './scheduling';
import { readValue, writeValue, type ReadOutcome, type UnreadableValue } from './storedValue';

const KEY_PREFIX = 'individual:';
const CONCURRENT_READ_COUNT = 25;

export interface StoredHistories {
  histories: ReadonlyMap<string, IndividualHistory>;
  unreadableValues: UnreadableValue[];
}

export function getHistoryKey(individualId: string): string {
  return KEY_PREFIX + individualId;
}

function readHistory(key: string): Promise<ReadOutcome<IndividualHistory>> {
  return readValue(key, (json) => {
    const history = historySchema.parse(json);
    const { id } = history.individual;
    if (getHistoryKey(id) !== key) throw new Error(`Key "${key}" holds individual.id "${id}".`);
    return history;
  });
}

/** Reads key by key, because one oversized value fails a whole `multiGet` on Android. */
export async function readHistories(): Promise<StoredHistories> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const keyBatches = Array.from(
    { length: Math.ceil(keys.length / CONCURRENT_READ_COUNT) },
    (_, index) => keys.slice(index * CONCURRENT_READ_COUNT, (index + 1) * CONCURRENT_READ_COUNT),
  );

  const histories = new Map<string, IndividualHistory>();
  const unreadableValues: UnreadableValue[] = [];
  await forEachInTimeSlices(keyBatches, async (keyBatch) => {
    for (const outcome of await Promise.all(keyBatch.map(readHistory))) {
      if (outcome.status === 'loaded') histories.set(outcome.value.individual.id, outcome.value);
      if (outcome.status === 'unreadable') unreadableValues.push(outcome.unreadable);
    }
  });
  return { histories, unreadableValues };
}

export function writeHistory(history: IndividualHistory): Promise<void> {
  return writeValue(getHistoryKey(history.individual.id), history);
}
