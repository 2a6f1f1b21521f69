import * as z from 'zod/mini';

import { calculateResults } from '@/domain/calculation';
import { countMeasurements } from '@/domain/followUp/history';
import { RefusalError } from '@/domain/followUp/refusal';
import { MAX_BACKUP_MEGABYTES, MAX_MEASUREMENTS } from '@/domain/limits';
import type { IndividualHistory } from '@/domain/types';

import { historySchema } from './historySchema';
import { forEachInTimeSlices, type ProgressListener } from './scheduling';
import { SCHEMA_VERSION } from './storedValue';

const BACKUP_FORMAT = 'glomera-backup';

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  schemaVersion: z.int().check(z.gte(1)),
});
const bodySchema = z.object({ individuals: z.array(z.unknown()) });

export function assertBackupSize(sizeBytes: number): void {
  if (sizeBytes > MAX_BACKUP_MEGABYTES * 1024 * 1024)
    throw new RefusalError({ reason: 'backupTooLarge' });
}

/** Writes one individual per line. Throws `RefusalError` for a file that restore would refuse. */
export async function serializeBackup(
  histories: readonly IndividualHistory[],
  onProgress?: ProgressListener,
): Promise<string> {
  if (countMeasurements(histories) > MAX_MEASUREMENTS)
    throw new RefusalError({ reason: 'totalLimit' });

  const createdAt = new Date().toISOString();
  const prefix = `{"format":"${BACKUP_FORMAT}","schemaVersion":${SCHEMA_VERSION},"createdAt":"${createdAt}","individuals":[\n`;
  const separator = ',\n';
  const suffix = '\n]}\n';

  const encoder = new TextEncoder();
  const lines: string[] = [];
  let sizeBytes = prefix.length + suffix.length;
  await forEachInTimeSlices(
    histories,
    (history) => {
      const line = JSON.stringify(history);
      sizeBytes += encoder.encode(line).length + separator.length;
      assertBackupSize(sizeBytes);
      lines.push(line);
    },
    onProgress,
  );
  return prefix + lines.join(separator) + suffix;
}

function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new RefusalError({ reason: 'backupNotJson' });
  }
}

function createInvalidError(...path: PropertyKey[]): RefusalError {
  return new RefusalError({ reason: 'backupInvalid', path: ['individuals', ...path].join('.') });
}

function parseHistory(json: unknown, index: number): IndividualHistory {
  const { data: history, error } = historySchema.safeParse(json);
  if (error) throw createInvalidError(index, ...(error.issues[0]?.path ?? []));
  const incompleteIndex = history.measurements.findIndex(
    ({ module, inputs }) => calculateResults(module, inputs).length === 0,
  );
  if (incompleteIndex >= 0)
    throw createInvalidError(index, 'measurements', incompleteIndex, 'inputs');
  return history;
}

/** Validates the whole file. Throws `RefusalError` with the first problem. */
export async function parseBackup(
  text: string,
  onProgress?: ProgressListener,
): Promise<IndividualHistory[]> {
  // Some file providers report no size. A text never has more characters than bytes.
  assertBackupSize(text.length);
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new RefusalError({ reason: 'notABackup' });
  if (header.data.schemaVersion > SCHEMA_VERSION)
    throw new RefusalError({ reason: 'backupVersion' });
  const body = bodySchema.safeParse(json);
  if (!body.success) throw createInvalidError();

  const historiesById = new Map<string, IndividualHistory>();
  await forEachInTimeSlices(
    body.data.individuals,
    (entry, index) => {
      const history = parseHistory(entry, index);
      if (historiesById.has(history.individual.id))
        throw createInvalidError(index, 'individual', 'id');
      historiesById.set(history.individual.id, history);
    },
    onProgress,
  );
  return [...historiesById.values()];
}
