import { screen, within } from '@testing-library/react-native';

import type { ExportFile, FileExportService, PickedFile } from '@/services/fileExport';

import { getText } from './queries';

/** What the view held at the time of its capture. */
interface CapturedImage {
  text: string;
  controlCount: number;
}

export interface FakeFileExport extends jest.Mocked<FileExportService> {
  capturedImages: CapturedImage[];
}

export const CAPTURED_FILE: ExportFile = { kind: 'image', uri: 'file:///cache/glomera.png' };

export function createPickedFile(text: string): PickedFile {
  return { sizeBytes: Buffer.byteLength(text), readText: async () => text };
}

/** Captures and shares succeed, and the file picker is cancelled, unless a test overrides them. */
export function createFakeFileExport(): FakeFileExport {
  const capturedImages: CapturedImage[] = [];
  return {
    capturedImages,
    captureImage: jest.fn(async (view) => {
      const element = screen.UNSAFE_root.find(({ instance }) => instance === view);
      const controls = within(element).queryAllByRole(/button|radio|switch/, {
        includeHiddenElements: true,
      });
      capturedImages.push({ text: getText(element), controlCount: controls.length });
      return CAPTURED_FILE;
    }),
    shareFile: jest.fn(async (_file) => undefined),
    pickFile: jest.fn(async (): Promise<PickedFile | null> => null),
    deleteTemporaryFiles: jest.fn(async (): Promise<void> => undefined),
  };
}

export function getSharedTextFile({ shareFile }: FakeFileExport): { name: string; text: string } {
  const file = shareFile.mock.lastCall?.[0];
  if (file?.kind !== 'text')
    throw new Error(`The last shared file has kind "${file?.kind}", not "text".`);
  return file;
}
