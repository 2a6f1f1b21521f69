import { getToday } from '@/domain/dates';
import { createFollowUpStore } from '@/storage/followUpStore';

import { createSampleHistories, SAMPLE_SIZES, type SampleSize } from './sampleData';

function isSampleSize(size: string): size is SampleSize {
  return size in SAMPLE_SIZES;
}

/** Merges sample individuals into storage as a restore does, so repeating it adds nothing. */
export async function loadSampleData(size: string): Promise<void> {
  if (!isSampleSize(size)) {
    throw new Error(
      `EXPO_PUBLIC_SAMPLE_DATA is "${size}"; expected one of ${Object.keys(SAMPLE_SIZES).join(', ')}.`,
    );
  }
  const { load, restore } = createFollowUpStore().getState();
  await load();
  await restore(createSampleHistories(size, getToday()), { shouldReplaceUnreadable: false });
}
