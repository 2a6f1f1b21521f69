import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { IndividualHistory } from '@/domain/types';
import type { PickedFile } from '@/services/fileExport';
import { serializeBackup } from '@/storage/backupFormat';
import { getHistoryKey } from '@/storage/historyRepository';

import { pressButton, pressDialogButton, toggleSwitch } from '../support/actions';
import { createPickedFile, getSharedTextFile } from '../support/fakeFileExport';
import { getButton, getRecordRows, queryAlert } from '../support/queries';
import { renderApp, restartApp, type FakeServices } from '../support/renderApp';
import {
  buildHistory,
  failNextStorageCall,
  readStoredHistories,
  storeSettings,
  storeTruncatedHistory,
} from '../support/storedData';

const ADA = buildHistory({ id: 'ada', label: 'Ada', sex: 'female', notes: 'Transplant in 2019' }, [
  { date: '2025-06-01', creatinineMgDl: 1.1 },
  { date: '2026-01-15', creatinineMgDl: 1.3 },
]);
const BEN = buildHistory({ id: 'ben', label: 'Ben' }, [
  { date: '2026-01-15', ageYears: 68, creatinineMgDl: 1.3 },
]);

function openBackupScreen(histories: IndividualHistory[] = []): Promise<FakeServices> {
  return renderApp({ url: '/backup', histories });
}

async function chooseFile({ fileExport }: FakeServices, file: PickedFile): Promise<void> {
  fileExport.pickFile.mockResolvedValueOnce(file);
  await pressButton('Choose a backup file');
}

async function chooseBackup(services: FakeServices, histories: IndividualHistory[]): Promise<void> {
  await chooseFile(services, createPickedFile(await serializeBackup(histories)));
}

describe('backup', () => {
  it('opens from Settings and says that the file is not encrypted', async () => {
    await renderApp({ url: '/settings' });
    await pressButton('Back up or restore');
    expect(screen.getByText(/^The file is not encrypted/)).toBeOnTheScreen();
  });

  it('is unavailable without individuals', async () => {
    await openBackupScreen();
    expect(getButton('Create backup')).toBeDisabled();
  });

  it('shares a file whose name has no label', async () => {
    const { fileExport } = await openBackupScreen([ADA]);
    await pressButton('Create backup');
    expect(getSharedTextFile(fileExport).name).toBe('glomera-backup-2026-03-10.json');
  });

  it('shows progress until the file is shared', async () => {
    const { fileExport } = await openBackupScreen([ADA]);
    fileExport.shareFile.mockReturnValueOnce(new Promise(() => undefined));
    await pressButton('Create backup');
    expect(screen.getByRole('progressbar', { name: 'Creating the backup' })).toBeOnTheScreen();
  });

  it('reports a file that cannot be created', async () => {
    const { fileExport } = await openBackupScreen([ADA]);
    fileExport.shareFile.mockRejectedValueOnce(new Error('The disk is full.'));
    await pressButton('Create backup');
    expect(queryAlert('Could not create the file.')).toBeOnTheScreen();
  });

  it('says how many individuals it could not read', async () => {
    await storeTruncatedHistory(BEN);
    await openBackupScreen([ADA]);
    expect(queryAlert('1 individual could not be read and is left out.')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('reproduces the backed-up data on an empty phone', async () => {
    const { fileExport } = await openBackupScreen([ADA, BEN]);
    await pressButton('Create backup');
    await AsyncStorage.clear();
    await storeSettings({});

    const services = await restartApp('/backup');
    await chooseFile(services, createPickedFile(getSharedTextFile(fileExport).text));
    await pressButton('Restore');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(await readStoredHistories()).toEqual([ADA, BEN]);
  });

  it('previews the counts before writing', async () => {
    await chooseBackup(await openBackupScreen([ADA]), [ADA, BEN]);
    expect(screen.getByText('2 individuals · 3 records')).toBeOnTheScreen();
    expect(screen.getByText('1 individual · 1 record')).toBeOnTheScreen();
    expect(await readStoredHistories()).toEqual([ADA]);
  });

  it('has nothing to add the second time', async () => {
    const services = await openBackupScreen();
    await chooseBackup(services, [ADA]);
    await pressButton('Restore');
    await chooseBackup(services, [ADA]);
    expect(screen.getByText(/^This phone already has everything/)).toBeOnTheScreen();
    expect(getButton('Restore')).toBeDisabled();
  });

  it('calculates restored records with the sex of the local individual', async () => {
    const localBen = buildHistory({ id: 'ben', label: 'Ben', sex: 'female' });
    await chooseBackup(await openBackupScreen([localBen]), [BEN]);
    await pressButton('Restore');
    await restartApp('/individual/ben');
    expect(getRecordRows()).toEqual([expect.stringContaining(' · 45 ')]);
  });

  it('does nothing when the file picker is cancelled', async () => {
    await openBackupScreen();
    await pressButton('Choose a backup file');
    expect(queryAlert()).toBeNull();
    expect(getButton('Choose a backup file')).toBeEnabled();
  });

  it('refuses a truncated file and changes nothing', async () => {
    const text = await serializeBackup([ADA, BEN]);
    await chooseFile(await openBackupScreen(), createPickedFile(text.slice(0, -50)));
    expect(queryAlert(/^This file is incomplete/)).toBeOnTheScreen();
    expect(await readStoredHistories()).toEqual([]);
  });

  it.each([
    ['another kind of JSON', '{"name":"notes"}', /^This file is not a Glomera backup/],
    ['a newer version', '{"format":"glomera-backup","schemaVersion":2}', /a newer version/],
  ])('refuses %s', async (_description, text, expectedError) => {
    await chooseFile(await openBackupScreen(), createPickedFile(text));
    expect(queryAlert(expectedError)).toBeOnTheScreen();
  });

  it('refuses a file above 64 MB without reading it', async () => {
    const readText = jest.fn();
    await chooseFile(await openBackupScreen(), { sizeBytes: 64 * 1024 * 1024 + 1, readText });
    expect(queryAlert('A backup file can be at most 64 MB.')).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  it('reports a failed write', async () => {
    await chooseBackup(await openBackupScreen(), [ADA]);
    failNextStorageCall('setItem');
    await pressButton('Restore');
    expect(queryAlert(/^The restore stopped early/)).toBeOnTheScreen();
    expect(screen.queryByText('Backup restored')).toBeNull();
  });

  it('keeps an unreadable individual by default', async () => {
    const truncatedText = await storeTruncatedHistory(BEN);
    await chooseBackup(await openBackupScreen(), [ADA, BEN]);
    await pressButton('Restore');
    expect(await AsyncStorage.getItem(getHistoryKey('ben'))).toBe(truncatedText);
  });

  it('replaces an unreadable individual after confirmation', async () => {
    await storeTruncatedHistory(BEN);
    await chooseBackup(await openBackupScreen(), [BEN]);
    await toggleSwitch('Replace 1 unreadable individual');
    await pressDialogButton('Replace');
    await pressButton('Restore');
    expect(await readStoredHistories()).toEqual([BEN]);
  });
});
