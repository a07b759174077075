import { removeAccents } from '@eixo/domain';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { DocumentService, SharedFile } from '@/shared/services';

const A4_POINTS = { width: 595, height: 842 };

/** Keeps only the latest shared file, since each can hold company data. */
async function shareFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  const file = new File(directory, removeAccents(fileName).replace(/[^\w.-]+/g, '-'));
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export const deviceDocuments: DocumentService = {
  shareFile,
  async sharePdf(fileName, document) {
    const printedFile = new File((await printToFileAsync({ html: document.markup, ...A4_POINTS })).uri);
    const content = await printedFile.bytes();
    printedFile.delete();
    await shareFile({ fileName, mimeType: 'application/pdf', content });
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    await setStringAsync(text);
  },
  readClipboardText: () => getStringAsync(),
  async pickFiles({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri }) => {
      const file = new File(uri);
      return { fileName: name, byteCount: file.size, readBytes: () => file.bytes() };
    });
  },
};
