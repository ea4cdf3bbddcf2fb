import type { Files, PickedFile } from '@Services/Files/Files';

import { downloadFile } from './downloadFile';

function toPickedFile(file: File): PickedFile {
  return { fileName: file.name, byteCount: file.size, readText: () => file.text() };
}

/** Picks with the browser's file dialog, and shares by downloading. */
export const browserFiles: Files = {
  pickFiles({ allowsMultiple }) {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = allowsMultiple;
      input.addEventListener('change', () => resolve(Array.from(input.files ?? [], toPickedFile)));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    });
  },

  async shareFile({ fileName, text }) {
    downloadFile(fileName, text);
  },
};
