import type { DocumentService, SharedFile } from '@/shared/services';

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob([typeof content === 'string' ? content : new Uint8Array(content)], { type: mimeType }),
  );
  link.download = fileName;
  link.click();
}

/** Sharing downloads a file. A PDF is downloaded as its HTML, which the browser can print. */
export const browserDocuments: DocumentService = {
  shareFile: downloadFile,
  sharePdf: (fileName, { markup }) =>
    downloadFile({ fileName: `${fileName}.html`, mimeType: 'text/html', content: markup }),
  shareText: (text) => downloadFile({ fileName: 'message.txt', mimeType: 'text/plain', content: text }),
  copyText: (text) => navigator.clipboard.writeText(text),
  readClipboardText: () => navigator.clipboard.readText(),
  pickFiles: ({ multiple }) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', multiple });
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve(
          [...(input.files ?? [])].map((file) => ({
            fileName: file.name,
            byteCount: file.size,
            readBytes: async () => new Uint8Array(await file.arrayBuffer()),
          })),
        );
      input.click();
    }),
};
