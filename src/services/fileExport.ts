import type { View } from 'react-native';

export type ExportFile =
  | { kind: 'image'; uri: string }
  | { kind: 'text'; name: string; mimeType: 'application/json' | 'text/plain'; text: string };

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileExportService {
  /** Renders `view` to a temporary PNG file. */
  captureImage(view: View): Promise<ExportFile>;
  /** Opens the share sheet. Resolves on cancellation too: the platforms do not report it. */
  shareFile(file: ExportFile): Promise<void>;
  /** Opens the file picker. Resolves to null on cancellation. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every temporary file, as each export also does before it starts. Never rejects. */
  deleteTemporaryFiles(): Promise<void>;
}
