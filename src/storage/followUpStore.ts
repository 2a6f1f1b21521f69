import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  assertWithinLimits,
  countMeasurements,
  createHistory,
  replaceMeasurements,
  updateDetails,
} from '@/domain/followUp/history';
import { calculateMeasurement, type MeasurementDraft } from '@/domain/followUp/measurements';
import { RefusalError } from '@/domain/followUp/refusal';
import type { IndividualDetails, IndividualHistory, Measurement } from '@/domain/types';

import {
  getHistoryKey,
  readHistories,
  writeHistory,
  type StoredHistories,
} from './historyRepository';
import { planRestore, type RestoreOptions } from './restorePlan';
import { createSerialQueue, forEachInTimeSlices, type ProgressListener } from './scheduling';
import { deleteValue } from './storedValue';

export type SaveTarget = { individualId: string } | { newIndividual: IndividualDetails };

/** Each change is one write. State changes only after the write resolves; a failure rejects. */
export interface FollowUpState extends StoredHistories {
  status: 'idle' | 'loading' | 'ready' | 'failed';
  load: () => Promise<void>;
  /** Resolves to the id of the new individual. */
  addIndividual: (details: IndividualDetails) => Promise<string>;
  updateIndividual: (individualId: string, details: IndividualDetails) => Promise<void>;
  deleteIndividual: (individualId: string) => Promise<void>;
  /** Resolves to the id of the individual. A new individual is created in the same write. */
  addMeasurement: (target: SaveTarget, draft: MeasurementDraft) => Promise<string>;
  /** Recalculates `measurement` and replaces the one with its id, or reinserts a deleted one. */
  putMeasurement: (measurement: Measurement) => Promise<void>;
  deleteMeasurement: (measurement: Measurement) => Promise<void>;
  deleteUnreadableValue: (key: string) => Promise<void>;
  /** Writes once per individual. After a failure, the individuals written so far are whole. */
  restore: (
    backup: readonly IndividualHistory[],
    options: RestoreOptions,
    onProgress?: ProgressListener,
  ) => Promise<void>;
}

function getTimestamp(): string {
  return new Date().toISOString();
}

export function createFollowUpStore(): StoreApi<FollowUpState> {
  const enqueue = createSerialQueue();

  return createStore<FollowUpState>((set, get) => {
    /** Rejects unless storage is loaded: a change to unknown data could overwrite it. */
    function enqueueChange<Value>(applyChange: () => Promise<Value>): Promise<Value> {
      return enqueue(() => {
        const { status } = get();
        if (status !== 'ready')
          throw new Error(`A change requires status "ready", not "${status}".`);
        return applyChange();
      });
    }

    function getHistory(individualId: string): IndividualHistory {
      const history = get().histories.get(individualId);
      if (!history) throw new RefusalError({ reason: 'individualNotFound' });
      return history;
    }

    function publishHistories(writtenHistories: IndividualHistory[]): void {
      const histories = new Map(get().histories);
      for (const history of writtenHistories) histories.set(history.individual.id, history);
      const writtenKeys = new Set(
        writtenHistories.map(({ individual }) => getHistoryKey(individual.id)),
      );
      set({
        histories,
        unreadableValues: get().unreadableValues.filter(({ key }) => !writtenKeys.has(key)),
      });
    }

    async function commitHistory(history: IndividualHistory): Promise<void> {
      await writeHistory(history);
      publishHistories([history]);
    }

    function commitMeasurement(
      history: IndividualHistory,
      measurement: Measurement,
    ): Promise<void> {
      const index = history.measurements.findIndex(({ id }) => id === measurement.id);
      const measurements = [...history.measurements];
      measurements[index < 0 ? measurements.length : index] = measurement;
      const changedHistory = replaceMeasurements(history, measurements, getTimestamp());
      if (index < 0)
        assertWithinLimits(changedHistory, countMeasurements(get().histories.values()) + 1);
      return commitHistory(changedHistory);
    }

    return {
      status: 'idle',
      histories: new Map(),
      unreadableValues: [],

      load: () => {
        if (get().status !== 'ready') set({ status: 'loading' });
        return enqueue(async () => {
          try {
            set({ ...(await readHistories()), status: 'ready' });
          } catch {
            set({ status: 'failed' });
          }
        });
      },

      addIndividual: (details) =>
        enqueueChange(async () => {
          const individualId = randomUUID();
          await commitHistory(createHistory(individualId, details, getTimestamp()));
          return individualId;
        }),

      updateIndividual: (individualId, details) =>
        enqueueChange(() =>
          commitHistory(updateDetails(getHistory(individualId), details, getTimestamp())),
        ),

      deleteIndividual: (individualId) =>
        enqueueChange(async () => {
          // `getHistory` refuses an unreadable value, whose deletion has its own confirmation.
          await deleteValue(getHistoryKey(getHistory(individualId).individual.id));
          const histories = new Map(get().histories);
          histories.delete(individualId);
          set({ histories });
        }),

      addMeasurement: (target, draft) =>
        enqueueChange(async () => {
          const createdAt = getTimestamp();
          const history =
            'individualId' in target
              ? getHistory(target.individualId)
              : createHistory(randomUUID(), target.newIndividual, createdAt);
          const source = { ...draft, id: randomUUID(), createdAt };
          await commitMeasurement(history, calculateMeasurement(history.individual, source));
          return history.individual.id;
        }),

      putMeasurement: (measurement) =>
        enqueueChange(() => {
          const history = getHistory(measurement.individualId);
          return commitMeasurement(history, calculateMeasurement(history.individual, measurement));
        }),

      deleteMeasurement: (measurement) =>
        enqueueChange(() => {
          const history = getHistory(measurement.individualId);
          const measurements = history.measurements.filter(({ id }) => id !== measurement.id);
          return commitHistory(replaceMeasurements(history, measurements, getTimestamp()));
        }),

      deleteUnreadableValue: (key) =>
        enqueueChange(async () => {
          const { unreadableValues } = get();
          // A retry that was queued earlier may have read the value after all.
          if (!unreadableValues.some((value) => value.key === key)) return;
          await deleteValue(key);
          set({ unreadableValues: unreadableValues.filter((value) => value.key !== key) });
        }),

      restore: (backup, options, onProgress) =>
        enqueueChange(async () => {
          const { changedHistories } = await planRestore(get(), backup, options);
          const writtenHistories: IndividualHistory[] = [];
          const writeAndRecord = async (history: IndividualHistory): Promise<void> => {
            await writeHistory(history);
            writtenHistories.push(history);
          };
          try {
            await forEachInTimeSlices(changedHistories, writeAndRecord, onProgress);
          } finally {
            publishHistories(writtenHistories);
          }
        }),
    };
  });
}
