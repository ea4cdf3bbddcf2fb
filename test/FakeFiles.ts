import type { TextFile } from '@Domain/Import/textFile';
import type { Files, SharedFile } from '@Services/Files/Files';

export class FakeFiles implements Files {
  /** What the picker returns. Empty means that the user cancels. */
  selectedFiles: (TextFile & { byteCount?: number })[] = [];
  readonly sharedFiles: SharedFile[] = [];

  async pickFiles() {
    return this.selectedFiles.map(({ fileName, text, byteCount = text.length }) => ({
      fileName,
      byteCount,
      readText: async () => text,
    }));
  }

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }
}
