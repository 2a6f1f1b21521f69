import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ExportFile } from '../fileExport';
import { createDeviceFileExport } from './deviceFileExport';

// expo-file-system runs on its own in-memory mock of the native module.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = {} as View;
const PNG_SIGNATURE_BASE64 = 'iVBORw0KGgo=';
const BACKUP: ExportFile = {
  kind: 'text',
  name: 'backup.json',
  mimeType: 'application/json',
  text: '{"label":"İpek"}',
};
const IOS_PICKER_COPY_URI = 'file:///container/tmp/com.example.glomera-Inbox/backup.json';
const ORIGINAL_URIS = [
  'content://com.android.externalstorage.documents/document/primary%3Abackup.json',
  'file:///container/Shared/Documents/backup.json',
];

const pickFileMock = jest.spyOn(File, 'pickFileAsync') as jest.SpyInstance;
const fileExport = createDeviceFileExport();

function listFileNames(directory: Directory = Paths.cache): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : entry.name));
}

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

function selectInPicker(uri: string, text = '{}'): void {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  pickFileMock.mockResolvedValue({ result: file, canceled: false });
}

beforeEach(() => {
  jest.clearAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
  jest.mocked(captureRef).mockResolvedValue(PNG_SIGNATURE_BASE64);
});

describe('sharing', () => {
  it('shares the captured bytes', async () => {
    await fileExport.shareFile(await fileExport.captureImage(VIEW));

    expect(await getSharedFile().base64()).toBe(PNG_SIGNATURE_BASE64);
  });

  it('shares an image as a PNG file URI', async () => {
    await fileExport.shareFile(await fileExport.captureImage(VIEW));

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/^file:\/\/.*\.png$/), {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });

  it('captures without a temporary file of view-shot', async () => {
    await fileExport.captureImage(VIEW);

    expect(captureRef).toHaveBeenCalledWith(VIEW, { format: 'png', result: 'base64' });
  });

  it('rejects when the capture fails', async () => {
    jest.mocked(captureRef).mockRejectedValue(new Error('Failed to snapshot view tag 1'));

    await expect(fileExport.captureImage(VIEW)).rejects.toThrow('Failed to snapshot');
  });

  it('shares text in a file with the given name', async () => {
    await fileExport.shareFile(BACKUP);

    expect(getSharedFile().name).toBe('backup.json');
    expect(await getSharedFile().text()).toBe('{"label":"İpek"}');
  });

  it.each([
    ['application/json', 'public.json'],
    ['text/plain', 'public.plain-text'],
  ] as const)('shares %s with the UTI %s', async (mimeType, uti) => {
    await fileExport.shareFile({ ...BACKUP, mimeType });

    expect(shareAsync).toHaveBeenCalledWith(expect.any(String), { mimeType, UTI: uti });
  });
});

describe('picking', () => {
  it.each([IOS_PICKER_COPY_URI, ...ORIGINAL_URIS])('reads %s', async (uri) => {
    selectInPicker(uri, '"İ"');

    const pickedFile = await fileExport.pickFile();

    expect(pickedFile?.sizeBytes).toBe(4);
    expect(await pickedFile?.readText()).toBe('"İ"');
  });

  it('resolves to null on cancellation', async () => {
    pickFileMock.mockResolvedValue({ result: null, canceled: true });

    expect(await fileExport.pickFile()).toBeNull();
  });

  it('filters by MIME type on iOS only', async () => {
    selectInPicker(IOS_PICKER_COPY_URI);

    await fileExport.pickFile();

    expect(pickFileMock).toHaveBeenCalledWith({
      mimeTypes: Platform.select({ android: ['*/*'], ios: ['application/json'] }),
    });
  });
});

describe('temporary files', () => {
  it('deletes an image at the next export', async () => {
    await fileExport.captureImage(VIEW);

    await fileExport.shareFile(BACKUP);

    expect(listFileNames()).toEqual(['backup.json']);
  });

  it('deletes the backup of an earlier launch', async () => {
    await fileExport.shareFile(BACKUP);

    await createDeviceFileExport().deleteTemporaryFiles();

    expect(listFileNames()).toEqual([]);
  });

  it("deletes the iOS picker's copy", async () => {
    selectInPicker(IOS_PICKER_COPY_URI);
    await fileExport.pickFile();

    await createDeviceFileExport().deleteTemporaryFiles();

    expect(new File(IOS_PICKER_COPY_URI).exists).toBe(false);
    expect(listFileNames()).toEqual([]);
  });

  it.each(ORIGINAL_URIS)("keeps the user's original %s", async (uri) => {
    selectInPicker(uri);
    await fileExport.pickFile();

    await fileExport.deleteTemporaryFiles();

    expect(new File(uri).exists).toBe(true);
  });

  it('keeps the cache files of other libraries', async () => {
    new File(Paths.cache, 'font.ttf').create();
    await fileExport.shareFile(BACKUP);

    await fileExport.deleteTemporaryFiles();

    expect(listFileNames()).toEqual(['font.ttf']);
  });

  it('resolves when the deletion fails', async () => {
    await fileExport.shareFile(BACKUP);
    jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Unable to delete file or directory');
    });

    await expect(fileExport.deleteTemporaryFiles()).resolves.toBeUndefined();
  });
});
