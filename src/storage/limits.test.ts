import { countMeasurements } from '@/domain/followUp/history';
import type { IndividualHistory } from '@/domain/types';

import { assertBackupSize, serializeBackup } from './backupFormat';
import {
  buildDraft,
  buildHistory,
  buildHistoryOfSize,
  catchRefusal,
  MALE_DETAILS,
} from '../../test/fixtures/builders';
import {
  countWrites,
  KEEP_UNREADABLE,
  listHistories,
  loadStore,
  readStorage,
  resetStorage,
} from '../../test/fixtures/storage';

const MEGABYTE = 1024 * 1024;
const TARGET = { individualId: 'a' };

/** The longest id, and texts that JSON escapes to 6 bytes a character. */
const LARGEST_INDIVIDUAL = {
  id: 'a'.repeat(64),
  label: '\u0001'.repeat(40),
  notes: '\u0001'.repeat(500),
  sex: 'female',
} as const;

/** Four results, and inputs with the most digits. Ids have the maximum of 64 characters. */
function buildLargestHistory(): IndividualHistory {
  const draft = {
    module: 'all',
    ageYears: 120,
    creatinineMgDl: 0.30000000000000004,
    creatinineEnteredUnit: 'µmol/L',
    cystatinMgL: 0.30000000000000004,
    weightKg: 100.00000000000001,
    heightCm: 100.00000000000001,
  } as const;
  const { individual, measurements } = buildHistory(LARGEST_INDIVIDUAL, Array(2000).fill(draft));
  return {
    individual,
    measurements: measurements.map((measurement, index) => ({
      ...measurement,
      id: String(index).padStart(64, '0'),
    })),
  };
}

function buildHistories(individualCount: number, measurementCount: number): IndividualHistory[] {
  return Array.from({ length: individualCount }, (_, index) =>
    buildHistoryOfSize(`individual-${index}`, measurementCount),
  );
}

beforeEach(resetStorage);

describe('2,000 measurements per individual', () => {
  it('accepts the 2,000th', async () => {
    const store = await loadStore([buildHistoryOfSize('a', 1999)]);
    await store.getState().addMeasurement(TARGET, buildDraft());
    expect(countMeasurements(listHistories(store))).toBe(2000);
  });

  it('refuses the 2,001st before any write', async () => {
    const state = (await loadStore([buildHistoryOfSize('a', 2000)])).getState();
    const refusal = await catchRefusal(() => state.addMeasurement(TARGET, buildDraft()));
    expect([refusal, countWrites()]).toEqual([
      { reason: 'individualLimit', label: 'Patient A' },
      0,
    ]);
  });

  it('allows an edit at the limit', async () => {
    const history = buildHistoryOfSize('a', 2000);
    await (
      await loadStore([history])
    )
      .getState()
      .putMeasurement({ ...history.measurements[0]!, date: '2025-01-01' });
    expect(countWrites()).toBe(1);
  });

  it('refuses a restore that exceeds it, before any write', async () => {
    const state = (await loadStore([buildHistoryOfSize('a', 2000)])).getState();
    const refusal = await catchRefusal(() =>
      state.restore([buildHistoryOfSize('b', 1), buildHistoryOfSize('a', 2001)], KEEP_UNREADABLE),
    );
    expect([refusal?.reason, countWrites()]).toEqual(['individualLimit', 0]);
  });

  it('keeps the largest stored value below 2 MB', async () => {
    await (await loadStore()).getState().restore([buildLargestHistory()], KEEP_UNREADABLE);
    const [rawText] = Object.values(await readStorage());
    expect(Buffer.byteLength(rawText!)).toBeLessThan(2_000_000);
  });
});

describe('50,000 measurements in all', () => {
  const histories = buildHistories(25, 2000);

  it('accepts a restore of exactly that many', async () => {
    const store = await loadStore();
    await store.getState().restore(histories, KEEP_UNREADABLE);
    expect(countMeasurements(listHistories(store))).toBe(50_000);
  });

  it('refuses one more save before any write', async () => {
    const state = (await loadStore(histories)).getState();
    const refusal = await catchRefusal(() =>
      state.addMeasurement({ newIndividual: MALE_DETAILS }, buildDraft()),
    );
    expect([refusal, countWrites()]).toEqual([{ reason: 'totalLimit' }, 0]);
  });

  it('refuses a restore of one more before any write', async () => {
    const state = (await loadStore(histories)).getState();
    const refusal = await catchRefusal(() =>
      state.restore([buildHistoryOfSize('a', 1)], KEEP_UNREADABLE),
    );
    expect([refusal, countWrites()]).toEqual([{ reason: 'totalLimit' }, 0]);
  });

  // Storage can exceed the limit when an unreadable value, which is not counted, loads again.
  it('refuses to write a backup of one more, which restore would refuse', async () => {
    expect(
      await catchRefusal(() => serializeBackup([...histories, buildHistoryOfSize('a', 1)])),
    ).toEqual({ reason: 'totalLimit' });
  });
});

describe('64 MB per backup', () => {
  it.each([
    [64 * MEGABYTE, null],
    [64 * MEGABYTE + 1, { reason: 'backupTooLarge' }],
  ])('answers a file of %d bytes with %j', async (sizeBytes, expected) => {
    expect(await catchRefusal(() => assertBackupSize(sizeBytes))).toEqual(expected);
  });

  it('holds 50,000 of the largest measurements', async () => {
    const text = await serializeBackup(Array(25).fill(buildLargestHistory()));
    expect(Buffer.byteLength(text)).toBeLessThan(64 * MEGABYTE);
  });

  it('counts bytes, not characters, when writing', async () => {
    const histories = Array(34_000).fill(buildHistory({ notes: '🙂'.repeat(500) }));
    expect(await catchRefusal(() => serializeBackup(histories))).toEqual({
      reason: 'backupTooLarge',
    });
  });
});

it('reloads 500 individuals with 40 measurements each', async () => {
  await (await loadStore()).getState().restore(buildHistories(500, 40), KEEP_UNREADABLE);
  const measurementCounts = listHistories(await loadStore()).map(
    ({ measurements }) => measurements.length,
  );
  expect(measurementCounts).toEqual(Array(500).fill(40));
});
