import { createSettingsStore } from './settingsStore';
import { readFixture } from '../../test/fixtures/readFixture';
import {
  deferNextWrite,
  DISK_FULL_ERROR,
  flushMicrotasks,
  readStorage,
  resetStorage,
  seedStorage,
  storageMock,
} from '../../test/fixtures/storage';

const VALID_TEXT = readFixture('settings.v1.json');

async function loadSettingsStore(): Promise<ReturnType<typeof createSettingsStore>> {
  const store = createSettingsStore('de');
  await store.getState().load();
  return store;
}

beforeEach(resetStorage);

describe('readable settings', () => {
  it('start metric, in the device language, with the disclaimer not accepted', async () => {
    expect((await loadSettingsStore()).getState()).toMatchObject({
      isLoaded: true,
      unreadableValue: null,
      settings: {
        language: 'de',
        theme: 'system',
        unitSystem: 'metric',
        adsSuppressedUntil: null,
        analyticsOptOut: false,
        disclaimerAcceptedAt: null,
      },
    });
  });

  it('survive a restart', async () => {
    await (await loadSettingsStore()).getState().update({ language: 'tr', theme: 'dark' });
    expect((await loadSettingsStore()).getState().settings).toMatchObject({
      language: 'tr',
      theme: 'dark',
    });
  });

  it('store the last change when an earlier write is slow', async () => {
    const { update } = (await loadSettingsStore()).getState();
    const resumeWrite = deferNextWrite();
    const firstUpdate = update({ theme: 'dark' });
    await flushMicrotasks();
    const secondUpdate = update({ theme: 'light' });
    await flushMicrotasks();
    resumeWrite();
    await Promise.all([firstUpdate, secondUpdate]);
    expect((await loadSettingsStore()).getState().settings.theme).toBe('light');
  });

  it('reject a failed write and keep the change in memory', async () => {
    const store = await loadSettingsStore();
    storageMock.setItem.mockRejectedValue(DISK_FULL_ERROR);
    await expect(store.getState().update({ analyticsOptOut: true })).rejects.toBe(DISK_FULL_ERROR);
    expect(store.getState().settings.analyticsOptOut).toBe(true);
  });

  it('load on a retry after a failed read', async () => {
    await seedStorage({ settings: VALID_TEXT });
    storageMock.getItem.mockRejectedValueOnce(new Error('disk I/O error'));
    const store = await loadSettingsStore();
    await store.getState().load();
    expect(store.getState()).toMatchObject({
      unreadableValue: null,
      settings: { language: 'tr', analyticsOptOut: false },
    });
  });
});

describe.each([
  ['truncated', 'damaged', VALID_TEXT.slice(0, 40)],
  ['invalid', 'damaged', VALID_TEXT.replace('"tr"', '"nl"')],
  ['newer', 'newerVersion', VALID_TEXT.replace('"schemaVersion": 1', '"schemaVersion": 2')],
])('%s settings', (_, cause, rawText) => {
  beforeEach(() => seedStorage({ settings: rawText }));

  it('are reported with their raw text', async () => {
    expect((await loadSettingsStore()).getState().unreadableValue).toEqual({
      key: 'settings',
      cause,
      rawText,
    });
  });

  it('count as opted out of analytics', async () => {
    expect((await loadSettingsStore()).getState().settings.analyticsOptOut).toBe(true);
  });

  it('are not overwritten by a change, which applies in memory', async () => {
    const store = await loadSettingsStore();
    await store.getState().update({ theme: 'light' });
    expect([await readStorage(), store.getState().settings.theme]).toEqual([
      { settings: rawText },
      'light',
    ]);
  });

  it('are replaced by the settings in memory when discarded', async () => {
    const { update, discardUnreadableValue } = (await loadSettingsStore()).getState();
    await update({ theme: 'light' });
    await discardUnreadableValue();
    expect((await loadSettingsStore()).getState()).toMatchObject({
      unreadableValue: null,
      settings: { theme: 'light', analyticsOptOut: true },
    });
  });

  it('stay reported when discarding fails', async () => {
    const store = await loadSettingsStore();
    storageMock.setItem.mockRejectedValue(DISK_FULL_ERROR);
    await expect(store.getState().discardUnreadableValue()).rejects.toBe(DISK_FULL_ERROR);
    expect(store.getState().unreadableValue).not.toBeNull();
  });
});
