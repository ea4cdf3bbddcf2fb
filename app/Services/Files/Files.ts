import type { TextFile } from '@Domain/Import/textFile';

export interface PickedFile {
  fileName: string;
  /** 0 if the file's provider does not report a size. */
  byteCount: number;
  /** Decodes as UTF-8. The result contains U+FFFD if the file has other bytes. */
  readText(): Promise<string>;
}

export interface SharedFile extends TextFile {
  mimeType: string;
}

/** Exchanges text files with other apps. */
export interface Files {
  /** Opens the system's file picker. Empty if the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Opens the share sheet, and resolves when it closes, also if the user dismisses it. */
  shareFile(file: SharedFile): Promise<void>;
}
