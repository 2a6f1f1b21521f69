import type { FileExportService, PickedFile } from '@/services/fileExport';
import { captureRef } from 'react-native-view-shot';

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

/** The browser preview has no share sheet, so a shared file is downloaded. */
export function createBrowserFileExport(): FileExportService {
  const objectUrls: string[] = [];
  return {
    captureImage: async (view) => ({
      kind: 'image',
      uri: await captureRef(view, { format: 'png', result: 'data-uri' }),
    }),
    shareFile: async (file) => {
      if (file.kind === 'image') return downloadFile(file.uri, 'glomera.png');
      const url = URL.createObjectURL(new Blob([file.text], { type: file.mimeType }));
      objectUrls.push(url);
      downloadFile(url, file.name);
    },
    pickFile,
    deleteTemporaryFiles: async () => objectUrls.splice(0).forEach(URL.revokeObjectURL),
  };
}
