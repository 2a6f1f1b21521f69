import * as fc from 'fast-check';

import { evaluateForm } from '@/domain/form/evaluateForm';

import { createFollowUpStore, type FollowUpState } from './followUpStore';
import { historiesArbitrary, PROPERTY_OPTIONS } from '../../test/fixtures/arbitraries';
import {
  buildDraft,
  buildForm,
  buildHistory,
  catchRefusal,
  MALE_DETAILS,
} from '../../test/fixtures/builders';
import {
  countWrites,
  deferNextWrite,
  DISK_FULL_ERROR,
  flushMicrotasks,
  listHistories,
  loadStore,
  readStorage,
  resetStorage,
  storageMock,
} from '../../test/fixtures/storage';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const HISTORY = buildHistory({ id: 'a' }, [{ date: '2020-06-01' }, { date: '2026-03-01' }]);
const OTHER_HISTORY = buildHistory({ id: 'b' }, [{}]);
const MEASUREMENT = HISTORY.measurements[0]!;
const TARGET = { individualId: 'a' };

beforeEach(resetStorage);

describe.each<[string, (state: FollowUpState) => Promise<unknown>]>([
  ['adding an individual', (state) => state.addIndividual(MALE_DETAILS)],
  [
    'editing an individual',
    (state) => state.updateIndividual('a', { ...MALE_DETAILS, sex: 'female' }),
  ],
  ['deleting an individual', (state) => state.deleteIndividual('a')],
  ['saving to an individual', (state) => state.addMeasurement(TARGET, buildDraft())],
  [
    'saving to a new individual',
    (state) => state.addMeasurement({ newIndividual: MALE_DETAILS }, buildDraft()),
  ],
  [
    'editing a measurement',
    (state) => state.putMeasurement({ ...MEASUREMENT, date: '2020-01-01' }),
  ],
  ['deleting a measurement', (state) => state.deleteMeasurement(MEASUREMENT)],
])('%s', (_, applyChange) => {
  it('is one write', async () => {
    await applyChange((await loadStore([HISTORY, OTHER_HISTORY])).getState());
    expect(countWrites()).toBe(1);
  });

  it('survives a restart', async () => {
    const store = await loadStore([HISTORY, OTHER_HISTORY]);
    await applyChange(store.getState());
    expect(listHistories(store)).not.toEqual([HISTORY, OTHER_HISTORY]);
    expect(listHistories(await loadStore())).toEqual(listHistories(store));
  });

  it('rejects and changes neither state nor storage when the write fails', async () => {
    const store = await loadStore([HISTORY, OTHER_HISTORY]);
    const storageBefore = await readStorage();
    storageMock.setItem.mockRejectedValue(DISK_FULL_ERROR);
    storageMock.removeItem.mockRejectedValue(DISK_FULL_ERROR);

    await expect(applyChange(store.getState())).rejects.toBe(DISK_FULL_ERROR);

    expect(listHistories(store)).toEqual([HISTORY, OTHER_HISTORY]);
    expect(await readStorage()).toEqual(storageBefore);
  });

  it('rejects before storage is loaded', async () => {
    await expect(applyChange(createFollowUpStore().getState())).rejects.toThrow(
      'requires status "ready"',
    );
  });
});

describe('write order', () => {
  it('changes state only after the write resolves', async () => {
    const store = await loadStore([HISTORY]);
    const resumeWrite = deferNextWrite();
    const save = store.getState().addMeasurement(TARGET, buildDraft());
    await flushMicrotasks();
    expect(listHistories(store)).toEqual([HISTORY]);

    resumeWrite();
    await save;
    expect(listHistories(store)[0]?.measurements).toHaveLength(3);
  });

  it('starts no write while another is pending', async () => {
    const state = (await loadStore([HISTORY, OTHER_HISTORY])).getState();
    const resumeWrite = deferNextWrite();
    const changes = [state.addMeasurement(TARGET, buildDraft()), state.deleteIndividual('b')];
    await flushMicrotasks();
    expect(countWrites()).toBe(1);

    resumeWrite();
    await Promise.all(changes);
    expect(countWrites()).toBe(2);
  });

  it('keeps both of two concurrent saves', async () => {
    const state = (await loadStore([HISTORY])).getState();
    await Promise.all([
      state.addMeasurement(TARGET, buildDraft()),
      state.addMeasurement(TARGET, buildDraft()),
    ]);
    expect(listHistories(await loadStore())[0]?.measurements).toHaveLength(4);
  });

  it('stores one measurement when a failed save is repeated', async () => {
    const state = (await loadStore([HISTORY])).getState();
    storageMock.setItem.mockRejectedValueOnce(DISK_FULL_ERROR);
    await Promise.allSettled([
      state.addMeasurement(TARGET, buildDraft()),
      state.addMeasurement(TARGET, buildDraft()),
    ]);
    expect(listHistories(await loadStore())[0]?.measurements).toHaveLength(3);
  });

  it('refuses a save that was queued behind the deletion of its individual', async () => {
    const state = (await loadStore([HISTORY])).getState();
    void state.deleteIndividual('a');
    expect(await catchRefusal(() => state.addMeasurement(TARGET, buildDraft()))).toEqual({
      reason: 'individualNotFound',
    });
  });
});

describe('stored content', () => {
  it('holds a new individual and their measurement under one versioned key', async () => {
    const state = (await loadStore()).getState();
    const id = await state.addMeasurement({ newIndividual: MALE_DETAILS }, buildDraft());
    const entries = Object.entries(await readStorage()).map(([key, rawText]) => [
      key,
      JSON.parse(rawText ?? ''),
    ]);
    expect(entries).toMatchObject([
      [
        `individual:${id}`,
        { schemaVersion: 1, individual: { id }, measurements: [{ individualId: id }] },
      ],
    ]);
  });

  it('has no orphan measurement after a deletion', async () => {
    await (await loadStore([HISTORY])).getState().deleteIndividual('a');
    expect(await readStorage()).toEqual({});
  });

  it('recalculates an edited measurement in place', async () => {
    const store = await loadStore([HISTORY]);
    await store
      .getState()
      .putMeasurement({ ...MEASUREMENT, inputs: { ...MEASUREMENT.inputs, creatinineMgDl: 1.9 } });
    expect(listHistories(store)[0]?.measurements).toMatchObject([
      { id: 'a-0', results: [{ value: expect.closeTo(38, 0), stage: 'G3b' }] },
      { id: 'a-1' },
    ]);
  });

  it('has the same measurement again after a deletion is undone', async () => {
    const store = await loadStore([HISTORY]);
    await store.getState().deleteMeasurement(MEASUREMENT);
    await store.getState().putMeasurement(MEASUREMENT);
    expect(listHistories(store)[0]?.measurements).toContainEqual(MEASUREMENT);
  });

  it('records a save as activity of the individual', async () => {
    const store = await loadStore([HISTORY]);
    await store.getState().addMeasurement(TARGET, buildDraft());
    const [history] = listHistories(store);
    expect(history?.individual.updatedAt).not.toBe(HISTORY.individual.updatedAt);
  });

  it('is not written for a birth year that gives an age below 18', async () => {
    const state = (await loadStore([HISTORY])).getState();
    const refusal = await catchRefusal(() =>
      state.updateIndividual('a', { ...MALE_DETAILS, birthYear: 2005 }),
    );
    expect([refusal?.reason, countWrites()]).toEqual(['ageOutOfRange', 0]);
  });
});

describe('a restart', () => {
  it('loads any valid individuals unchanged', async () => {
    await fc.assert(
      fc.asyncProperty(historiesArbitrary, async (histories) => {
        await resetStorage();
        expect(listHistories(await loadStore(histories))).toEqual(histories);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 100 },
    );
  });

  it('loads a measurement with a future date', async () => {
    const history = buildHistory({}, [{ date: '2999-01-01' }]);
    expect(listHistories(await loadStore([history]))).toEqual([history]);
  });

  it.each([
    { age: '18', creatinine: '9', cystatin: '0.2', weight: '44.1', height: '3', inches: '4' },
    { age: '120', creatinine: '1768', cystatin: '10', weight: '661.3', height: '8', inches: '2' },
  ])('loads values converted from the input limits %j', async (texts) => {
    const { inputs, errors } = evaluateForm(
      'all',
      buildForm({ ...texts, sex: 'male', unit: 'µmol/L', unitSystem: 'imperial' }),
    );
    await (
      await loadStore([HISTORY])
    )
      .getState()
      .addMeasurement(TARGET, { date: '2026-03-01', module: 'all', inputs });
    expect(errors).toEqual({});
    expect(listHistories(await loadStore())[0]?.measurements.at(-1)?.inputs).toEqual(inputs);
  });
});
