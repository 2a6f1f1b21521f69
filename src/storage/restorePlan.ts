import { assertWithinLimits, countMeasurements } from '@/domain/followUp/history';
import { mergeHistory } from '@/domain/followUp/merge';
import type { IndividualHistory } from '@/domain/types';

import { getHistoryKey, type StoredHistories } from './historyRepository';
import { forEachInTimeSlices } from './scheduling';

export interface RestoreOptions {
  shouldReplaceUnreadable: boolean;
}

export interface RestorePlan {
  /** The merged histories that differ from storage, one write each. */
  changedHistories: IndividualHistory[];
  newIndividualCount: number;
  newMeasurementCount: number;
  /** Individuals of the backup whose stored value is unreadable. */
  unreadableMatchCount: number;
}

/** Computes a restore without writing. Throws `RefusalError` when it would break a rule. */
export async function planRestore(
  stored: StoredHistories,
  backup: readonly IndividualHistory[],
  { shouldReplaceUnreadable }: RestoreOptions,
): Promise<RestorePlan> {
  const unreadableKeys = new Set(stored.unreadableValues.map(({ key }) => key));
  const storedCount = countMeasurements(stored.histories.values());
  const plan: RestorePlan = {
    changedHistories: [],
    newIndividualCount: 0,
    newMeasurementCount: 0,
    unreadableMatchCount: 0,
  };

  await forEachInTimeSlices(backup, (restored) => {
    const { id } = restored.individual;
    if (unreadableKeys.has(getHistoryKey(id))) {
      plan.unreadableMatchCount += 1;
      if (!shouldReplaceUnreadable) return;
    }
    const local = stored.histories.get(id);
    const merged = mergeHistory(local, restored);
    const addedCount = merged.measurements.length - (local?.measurements.length ?? 0);
    if (local && addedCount === 0) return;

    if (!local) plan.newIndividualCount += 1;
    plan.newMeasurementCount += addedCount;
    assertWithinLimits(merged, storedCount + plan.newMeasurementCount);
    plan.changedHistories.push(merged);
  });
  return plan;
}
