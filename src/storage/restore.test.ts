import * as fc from 'fast-check';

import type { IndividualHistory } from '@/domain/types';

import { parseBackup, serializeBackup } from './backupFormat';
import { planRestore } from './restorePlan';
import { historiesArbitrary, PROPERTY_OPTIONS } from '../../test/fixtures/arbitraries';
import { buildHistory, buildHistoryOfSize, catchRefusal } from '../../test/fixtures/builders';
import {
  countWrites,
  DISK_FULL_ERROR,
  KEEP_UNREADABLE,
  listHistories,
  loadStore,
  readStorage,
  resetStorage,
  seedStorage,
  storageMock,
  type FollowUpStore,
} from '../../test/fixtures/storage';

const BACKUP = ['a', 'b', 'c'].map((id) => buildHistoryOfSize(id, 2));

async function restoreOver(
  local: IndividualHistory[],
  backup: IndividualHistory[],
): Promise<IndividualHistory[]> {
  await (await loadStore(local)).getState().restore(backup, KEEP_UNREADABLE);
  return listHistories(await loadStore());
}

beforeEach(resetStorage);

it('gives identical storage after backup, erasure and restore', async () => {
  await fc.assert(
    fc.asyncProperty(historiesArbitrary, async (histories) => {
      await resetStorage();
      const file = Buffer.from(await serializeBackup(listHistories(await loadStore(histories))));
      await resetStorage();
      expect(await restoreOver([], await parseBackup(file.toString()))).toEqual(histories);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 100 },
  );
});

describe('merging', () => {
  it('writes nothing when the same backup is restored again', async () => {
    await restoreOver([], BACKUP);
    storageMock.setItem.mockClear();
    expect([await restoreOver([], BACKUP), countWrites()]).toEqual([BACKUP, 0]);
  });

  it('keeps a local individual with the same label and another id', async () => {
    const local = buildHistoryOfSize('local', 1);
    expect(await restoreOver([local], BACKUP)).toEqual([local, ...BACKUP]);
  });

  it('keeps local measurements that the backup lacks', async () => {
    const local = buildHistoryOfSize('a', 3);
    expect(await restoreOver([local], [buildHistoryOfSize('a', 1)])).toEqual([local]);
  });

  it('keeps local edits and adds only the missing measurements', async () => {
    const local = buildHistory({ id: 'a', label: 'Renamed' }, [{ creatinineMgDl: 2 }]);
    const restored = buildHistoryOfSize('a', 2);
    expect(await restoreOver([local], [restored])).toEqual([
      {
        individual: local.individual,
        measurements: [local.measurements[0], restored.measurements[1]],
      },
    ]);
  });

  it.each([
    [{ sex: 'female' }, 45],
    [{ birthYear: 1957 }, 59],
  ] as const)('recalculates for a local individual with %j', async (details, value) => {
    const [history] = await restoreOver(
      [buildHistory({ id: 'a', ...details })],
      [buildHistoryOfSize('a', 1)],
    );
    expect(history?.measurements[0]?.results[0]?.value).toBeCloseTo(value, 0);
  });

  it('recomputes results that the file states wrongly', async () => {
    const text = (await serializeBackup([buildHistoryOfSize('a', 1)]))
      .replace(/"value":[\d.]+/, '"value":7')
      .replace('"G2"', '"G5"');
    const [history] = await restoreOver([], await parseBackup(text));
    expect(history?.measurements[0]?.results).toMatchObject([
      { value: expect.closeTo(59.84, 2), stage: 'G2' },
    ]);
  });

  it('writes nothing when a local birth year gives an age below 18', async () => {
    const backup = [
      buildHistoryOfSize('a', 1),
      buildHistory({ id: 'b' }, [{ date: '2020-06-01' }]),
    ];
    const refusal = await catchRefusal(() =>
      restoreOver([buildHistory({ id: 'b', birthYear: 2005 })], backup),
    );
    expect([refusal?.reason, countWrites()]).toEqual(['ageOutOfRange', 0]);
  });

  it('previews the new individuals and measurements without writing', async () => {
    const store = await loadStore([buildHistoryOfSize('a', 2), buildHistoryOfSize('b', 1)]);
    expect(await planRestore(store.getState(), BACKUP, KEEP_UNREADABLE)).toMatchObject({
      newIndividualCount: 1,
      newMeasurementCount: 3,
      unreadableMatchCount: 0,
    });
    expect(countWrites()).toBe(0);
  });
});

describe('an unreadable value of an individual in the backup', () => {
  const RAW_TEXT = '{"schemaVersion":1,"indi';

  beforeEach(() => seedStorage({ 'individual:a': RAW_TEXT }));

  it('is counted in the preview', async () => {
    const plan = await planRestore((await loadStore()).getState(), BACKUP, KEEP_UNREADABLE);
    expect(plan).toMatchObject({ unreadableMatchCount: 1, newIndividualCount: 2 });
  });

  it('is kept without confirmation', async () => {
    await restoreOver([], BACKUP);
    expect((await readStorage())['individual:a']).toBe(RAW_TEXT);
  });

  it('is replaced after confirmation', async () => {
    const store = await loadStore();
    await store.getState().restore(BACKUP, { shouldReplaceUnreadable: true });
    expect([store.getState().unreadableValues, listHistories(await loadStore())]).toEqual([
      [],
      BACKUP,
    ]);
  });
});

describe.each([0, 1, 2])('a failure of the write at index %d', (failureIndex) => {
  const LOCAL_HISTORIES = ['a', 'b', 'c'].map((id) => buildHistoryOfSize(id, 1));
  let store: FollowUpStore;

  beforeEach(async () => {
    store = await loadStore(LOCAL_HISTORIES);
    for (let index = 0; index < failureIndex; index += 1) {
      storageMock.setItem.mockImplementationOnce((key, rawText) => seedStorage({ [key]: rawText }));
    }
    storageMock.setItem.mockRejectedValueOnce(DISK_FULL_ERROR);
    await expect(store.getState().restore(BACKUP, KEEP_UNREADABLE)).rejects.toBe(DISK_FULL_ERROR);
  });

  it('leaves each individual fully merged or untouched', async () => {
    expect(listHistories(await loadStore())).toEqual([
      ...BACKUP.slice(0, failureIndex),
      ...LOCAL_HISTORIES.slice(failureIndex),
    ]);
  });

  it('leaves state equal to storage', async () => {
    expect(listHistories(store)).toEqual(listHistories(await loadStore()));
  });

  it('is completed by a second restore', async () => {
    await store.getState().restore(BACKUP, KEEP_UNREADABLE);
    expect(listHistories(await loadStore())).toEqual(BACKUP);
  });
});
