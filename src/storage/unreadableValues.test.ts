import { buildHistory, catchRefusal, MALE_DETAILS } from '../../test/fixtures/builders';
import {
  countWrites,
  DISK_FULL_ERROR,
  listHistories,
  loadStore,
  readStorage,
  resetStorage,
  seedStorage,
  serializeHistory,
  storageMock,
} from '../../test/fixtures/storage';

const KEY = 'individual:a';
const HISTORY = buildHistory({ id: 'a' }, [{}, {}]);
const OTHER_HISTORIES = [buildHistory({ id: 'b' }, [{}]), buildHistory({ id: 'c' })];
const VALID_TEXT = serializeHistory(HISTORY);
const TRUNCATED_TEXT = VALID_TEXT.slice(0, 200);
const NEWER_TEXT = '{"schemaVersion":2,"person":{}}';
const READ_ERROR = new Error('Row too big to fit into CursorWindow');

beforeEach(resetStorage);

describe('classification', () => {
  it.each([
    ['truncated JSON', TRUNCATED_TEXT],
    ['null', 'null'],
    ['no schemaVersion', JSON.stringify(HISTORY)],
    ['schemaVersion 0', VALID_TEXT.replace('"schemaVersion":1', '"schemaVersion":0')],
    ['a blank label', VALID_TEXT.replace('Patient A', ' ')],
    ['an impossible date', VALID_TEXT.replace('2026-03-01', '2026-02-30')],
    ['an unknown module', VALID_TEXT.replace('ckdepi2021cr', 'schwartz')],
    ['creatinine out of range', VALID_TEXT.replace('"creatinineMgDl":1.3', '"creatinineMgDl":115')],
    ['a repeated measurement id', VALID_TEXT.replace('a-1', 'a-0')],
    [
      'a measurement of another individual',
      VALID_TEXT.replace('"individualId":"a"', '"individualId":"b"'),
    ],
    ['an id that differs from the key', serializeHistory(buildHistory({ id: 'z' }))],
  ])('reports a value with %s as damaged', async (_, rawText) => {
    await seedStorage({ [KEY]: rawText });
    expect((await loadStore()).getState().unreadableValues).toEqual([
      { key: KEY, cause: 'damaged', rawText },
    ]);
  });

  it('reports a higher schemaVersion as newer', async () => {
    await seedStorage({ [KEY]: NEWER_TEXT });
    expect((await loadStore()).getState().unreadableValues).toEqual([
      { key: KEY, cause: 'newerVersion', rawText: NEWER_TEXT },
    ]);
  });

  it('reports a failed read of one key', async () => {
    storageMock.getItem.mockRejectedValueOnce(READ_ERROR);
    const store = await loadStore([HISTORY, ...OTHER_HISTORIES]);
    expect(store.getState().unreadableValues).toEqual([
      { key: KEY, cause: 'readFailed', rawText: null },
    ]);
  });

  it('ignores keys that hold no individual', async () => {
    await seedStorage({ settings: '{', other: '{' });
    expect((await loadStore()).getState().unreadableValues).toEqual([]);
  });
});

describe.each([
  ['damaged', TRUNCATED_TEXT],
  ['newer', NEWER_TEXT],
])('a %s value', (_, rawText) => {
  beforeEach(() => seedStorage({ [KEY]: rawText }));

  it('does not keep the other individuals from loading', async () => {
    expect(listHistories(await loadStore(OTHER_HISTORIES))).toEqual(OTHER_HISTORIES);
  });

  it('stays in storage while other individuals change', async () => {
    const state = (await loadStore(OTHER_HISTORIES)).getState();
    await state.addIndividual(MALE_DETAILS);
    await state.deleteIndividual('b');
    expect((await readStorage())[KEY]).toBe(rawText);
  });

  it('is not overwritten by a change to its individual', async () => {
    const state = (await loadStore()).getState();
    await catchRefusal(() => state.putMeasurement(HISTORY.measurements[0]!));
    expect(await readStorage()).toEqual({ [KEY]: rawText });
  });

  it('is not removed by deleteIndividual', async () => {
    const state = (await loadStore()).getState();
    await catchRefusal(() => state.deleteIndividual('a'));
    expect(await readStorage()).toEqual({ [KEY]: rawText });
  });

  it('is removed by deleteUnreadableValue', async () => {
    const store = await loadStore();
    await store.getState().deleteUnreadableValue(KEY);
    expect([await readStorage(), store.getState().unreadableValues]).toEqual([{}, []]);
  });

  it('stays reported when its deletion fails', async () => {
    const store = await loadStore();
    storageMock.removeItem.mockRejectedValue(DISK_FULL_ERROR);
    await expect(store.getState().deleteUnreadableValue(KEY)).rejects.toBe(DISK_FULL_ERROR);
    expect(store.getState().unreadableValues).toHaveLength(1);
  });
});

describe('a retry', () => {
  it('loads a value whose first read failed', async () => {
    storageMock.getItem.mockRejectedValueOnce(READ_ERROR);
    const store = await loadStore([HISTORY]);
    await store.getState().load();
    expect([listHistories(store), store.getState().unreadableValues]).toEqual([[HISTORY], []]);
  });

  it('cancels a queued deletion when it succeeds', async () => {
    storageMock.getItem.mockRejectedValueOnce(READ_ERROR);
    const state = (await loadStore([HISTORY])).getState();
    await Promise.all([state.load(), state.deleteUnreadableValue(KEY)]);
    expect(countWrites()).toBe(0);
  });
});

describe('a failure to list the keys', () => {
  beforeEach(() => {
    storageMock.getAllKeys.mockRejectedValueOnce(READ_ERROR);
  });

  it('is not treated as empty storage', async () => {
    expect((await loadStore([HISTORY])).getState().status).toBe('failed');
  });

  it('blocks changes', async () => {
    await expect(
      (await loadStore([HISTORY])).getState().addIndividual(MALE_DETAILS),
    ).rejects.toThrow('not "failed"');
  });

  it('ends with a successful retry', async () => {
    const store = await loadStore([HISTORY]);
    await store.getState().load();
    expect([store.getState().status, listHistories(store)]).toEqual(['ready', [HISTORY]]);
  });
});
