import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';

export const SCHEMA_VERSION = 1;

/** A stored value that this version cannot use. It stays in storage until the user deletes it. */
export interface UnreadableValue {
  key: string;
  cause: 'damaged' | 'newerVersion' | 'readFailed';
  /** Null when the read itself failed. */
  rawText: string | null;
}

export type ReadOutcome<Value> =
  | { status: 'missing' }
  | { status: 'loaded'; value: Value }
  | { status: 'unreadable'; unreadable: UnreadableValue };

const versionSchema = z.object({ schemaVersion: z.int().check(z.gte(1)) });

/** `parseValue` throws for a value that is not valid. This function never rejects. */
export async function readValue<Value>(
  key: string,
  parseValue: (json: unknown) => Value,
): Promise<ReadOutcome<Value>> {
  let rawText: string | null = null;
  let cause: UnreadableValue['cause'];
  try {
    rawText = await AsyncStorage.getItem(key);
    if (rawText === null) return { status: 'missing' };
    const json: unknown = JSON.parse(rawText);
    if (versionSchema.parse(json).schemaVersion === SCHEMA_VERSION) {
      return { status: 'loaded', value: parseValue(json) };
    }
    cause = 'newerVersion';
  } catch {
    cause = rawText === null ? 'readFailed' : 'damaged';
  }
  return { status: 'unreadable', unreadable: { key, cause, rawText } };
}

export function writeValue(key: string, value: object): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value }));
}

export function deleteValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}
