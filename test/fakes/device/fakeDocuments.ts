import type { DocumentService, SharedFile } from '@/shared/services';

export interface FakeDocuments extends DocumentService {
  /** A shared PDF is recorded with its HTML as `content`. */
  sharedFiles: SharedFile[];
  sharedTexts: string[];
  clipboardText: string;
  /** What the next `pickFiles` call returns. */
  filesToPick: { fileName: string; bytes: Uint8Array }[];
}

export function createFakeDocuments(): FakeDocuments {
  const documents: FakeDocuments = {
    sharedFiles: [],
    sharedTexts: [],
    clipboardText: '',
    filesToPick: [],
    shareFile: async (file) => void documents.sharedFiles.push(file),
    sharePdf: (fileName, { markup }) =>
      documents.shareFile({ fileName, mimeType: 'application/pdf', content: markup }),
    shareText: async (text) => void documents.sharedTexts.push(text),
    copyText: async (text) => void (documents.clipboardText = text),
    readClipboardText: async () => documents.clipboardText,
    pickFiles: async () =>
      documents.filesToPick.map(({ fileName, bytes }) => ({
        fileName,
        byteCount: bytes.length,
        readBytes: async () => bytes,
      })),
  };
  return documents;
}
