import { getToday } from '@/domain/dates';
import type { FileExportService } from '@/services/fileExport';

const FILE_TYPES = {
  backup: { extension: 'json', mimeType: 'application/json' },
  unreadable: { extension: 'txt', mimeType: 'text/plain' },
} as const;

/** The file name has only the kind and the date, never a label. */
export async function shareTextFile(
  fileExport: FileExportService,
  kind: keyof typeof FILE_TYPES,
  text: string,
): Promise<void> {
  const { extension, mimeType } = FILE_TYPES[kind];
  await fileExport.shareFile({
    kind: 'text',
    name: `glomera-${kind}-${getToday()}.${extension}`,
    mimeType,
    text,
  });
}
