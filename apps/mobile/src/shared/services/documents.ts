import type { Html } from '@eixo/domain';

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface PickedFile {
  fileName: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentService {
  shareFile(file: SharedFile): Promise<void>;
  /** Prints `document` to an A4 PDF and opens the share sheet. */
  sharePdf(fileName: string, document: Html): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  readClipboardText(): Promise<string>;
  /** Resolves to an empty list when the user cancels. */
  pickFiles(options: { multiple: boolean }): Promise<PickedFile[]>;
}
