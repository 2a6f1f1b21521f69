import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { FileExportService } from '../fileExport';

const UTI_BY_MIME_TYPE = {
  'image/png': 'public.png',
  'application/json': 'public.json',
  'text/plain': 'public.plain-text',
} as const;

/** Android providers report a .json file under various MIME types, so a filter would hide it. */
const PICKER_MIME_TYPES = Platform.OS === 'android' ? ['*/*'] : ['application/json'];

/** Where the iOS picker puts its copy. Any other URI may be the user's original file. */
const PICKER_COPY_URI_PATTERN = /^file:\/\/.*\/tmp\/[^/]+-Inbox\//;

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function deleteTemporaryDirectory(): void {
  try {
    const directory = getTemporaryDirectory();
    if (directory.exists) directory.delete();
  } catch {
    // The next export or launch tries again.
  }
}

/** Deletes the earlier temporary files and returns a new one that is not yet written. */
function allocateTemporaryFile(name: string): File {
  deleteTemporaryDirectory();
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  return new File(directory, name);
}

function openShareSheet(uri: string, mimeType: keyof typeof UTI_BY_MIME_TYPE): Promise<void> {
  return shareAsync(uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
}

/** Keeps every temporary file in one cache directory, so that a later launch can delete it. */
export function createDeviceFileExport(): FileExportService {
  return {
    async captureImage(view) {
      // The default `tmpfile` result is written to a directory that view-shot chooses.
      const base64 = await captureRef(view, { format: 'png', result: 'base64' });
      // A new name keeps a receiving app from showing its cached preview of an earlier image.
      const file = allocateTemporaryFile(`glomera-${Date.now()}.png`);
      file.write(base64, { encoding: 'base64' });
      return { kind: 'image', uri: file.uri };
    },

    async shareFile(exportFile) {
      if (exportFile.kind === 'image') return openShareSheet(exportFile.uri, 'image/png');

      const file = allocateTemporaryFile(exportFile.name);
      file.write(exportFile.text);
      return openShareSheet(file.uri, exportFile.mimeType);
    },

    async pickFile() {
      const { result: file } = await File.pickFileAsync({ mimeTypes: PICKER_MIME_TYPES });
      if (!file) return null;

      if (PICKER_COPY_URI_PATTERN.test(file.uri)) {
        await file.move(allocateTemporaryFile('picked.json'), { overwrite: true });
      }
      return { sizeBytes: file.size, readText: () => file.text() };
    },

    async deleteTemporaryFiles() {
      deleteTemporaryDirectory();
    },
  };
}
