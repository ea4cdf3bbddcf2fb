import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { REPLACEMENT_CHARACTER } from '@Domain/Import/textFile';
import { withTimeout } from '@Services/withTimeout';

import type { Files } from './Files';

/** A cloud provider can download the file first. */
const READ_TIMEOUT_MS = 180_000;

async function readPickedText(uri: string): Promise<string> {
  // The copy turns Android's content URIs, including those of cloud providers, into a local file.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);

  const path = decodeURIComponent(copy.localUri.replace(/^file:\/*/, '/'));
  try {
    // For bytes that are not UTF-8, iOS resolves with no text and Android substitutes U+FFFD.
    return (await BlobUtil.fs.readFile(path, 'utf8')) ?? REPLACEMENT_CHARACTER;
  } finally {
    await BlobUtil.fs.unlink(path);
  }
}

export const deviceFiles: Files = {
  async pickFiles({ allowsMultiple }) {
    try {
      // No type filter: providers report CSV and iCalendar files under many MIME types.
      const documents = await pick({ allowMultiSelection: allowsMultiple });
      return documents.map(({ uri, name, size }) => ({
        fileName: name ?? '',
        byteCount: size ?? 0,
        readText: () => withTimeout(readPickedText(uri), READ_TIMEOUT_MS),
      }));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },

  async shareFile({ fileName, mimeType, text }) {
    // On Android, react-native-share serves only the cache directory, and the receiving app can
    // read the file after the sheet has closed. It is therefore removed by the next export.
    const directory = `${BlobUtil.fs.dirs.CacheDir}/export`;
    if (await BlobUtil.fs.exists(directory)) await BlobUtil.fs.unlink(directory);
    await BlobUtil.fs.mkdir(directory);
    const path = `${directory}/${fileName}`;
    await BlobUtil.fs.writeFile(path, text, 'utf8');
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },
};
