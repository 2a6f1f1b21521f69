import { MODULE_IDS, type IndividualHistory } from '@/domain/types';

import { parseBackup } from './backupFormat';
import { createSettingsStore } from './settingsStore';
import { readFixture } from '../../test/fixtures/readFixture';
import {
  KEEP_UNREADABLE,
  listHistories,
  loadStore,
  resetStorage,
  seedStorage,
} from '../../test/fixtures/storage';

const BACKUP_TEXT = readFixture('backup.v1.json');

beforeEach(resetStorage);

it('opens a stored individual', async () => {
  const rawText = readFixture('individual.v1.json');
  const { individual, measurements }: IndividualHistory = JSON.parse(rawText);
  await seedStorage({ [`individual:${individual.id}`]: rawText });
  expect(listHistories(await loadStore())).toEqual([{ individual, measurements }]);
});

it('opens stored settings', async () => {
  const rawText = readFixture('settings.v1.json');
  await seedStorage({ settings: rawText });
  const store = createSettingsStore('en');
  await store.getState().load();
  expect({ schemaVersion: 1, ...store.getState().settings }).toEqual(JSON.parse(rawText));
});

it('opens a backup that has every module', async () => {
  const moduleIds = (await parseBackup(BACKUP_TEXT)).flatMap(({ measurements }) =>
    measurements.map(({ module }) => module),
  );
  expect(new Set(moduleIds)).toEqual(new Set(MODULE_IDS));
});

it('restores a backup and recomputes the results that it states', async () => {
  const expected = JSON.parse(BACKUP_TEXT, (key, value) =>
    key === 'value' ? expect.closeTo(value, 9) : value,
  );
  await (await loadStore()).getState().restore(await parseBackup(BACKUP_TEXT), KEEP_UNREADABLE);
  expect(listHistories(await loadStore())).toEqual(expected.individuals);
});
