import { type InvoiceFile, readInvoiceFile } from '@eixo/domain';
import { useState } from 'react';

import { type Action, useAction } from '@/shared/feedback';
import { useServices } from '@/shared/services';

export interface InvoiceFiles {
  files: InvoiceFile[];
  /** Adds to `files`. */
  pickFiles: Action;
  clearFiles(): void;
}

export function useInvoiceFiles(): InvoiceFiles {
  const { documents } = useServices();
  const [files, setFiles] = useState<InvoiceFile[]>([]);
  const pickFiles = useAction(async () => {
    const newFiles: InvoiceFile[] = [];
    // One at a time, so that only one file's bytes are in memory.
    for (const file of await documents.pickFiles({ multiple: true }))
      newFiles.push(await readInvoiceFile(file));
    setFiles((previousFiles) => [...previousFiles, ...newFiles]);
  });
  return { files, pickFiles, clearFiles: () => setFiles([]) };
}
