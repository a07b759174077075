import { type InvoiceFile, readInvoiceFile } from '@eixo/domain';
import { useState } from 'react';

import { type Action, useAction } from '@/shared/feedback';
import { type PickedFile, useServices } from '@/shared/services';

/** How long reading may block rendering and touches. */
const TIME_SLICE_MS = 25;

/** A quicker read shows no progress, which would only flash. */
const PROGRESS_DELAY_MS = 200;

export interface InvoiceFiles {
  files: InvoiceFile[];
  /** Adds to `files`. */
  pickFiles: Action;
  /** The fraction of the picked files that is read, during a long read. */
  readProgress: number | null;
  clearFiles(): void;
}

async function readFiles(
  pickedFiles: PickedFile[],
  onProgress: (fraction: number) => void,
): Promise<InvoiceFile[]> {
  const files: InvoiceFile[] = [];
  const startTime = performance.now();
  let sliceStartTime = startTime;

  async function yieldAfterTimeSlice(fileFraction: number): Promise<void> {
    const now = performance.now();
    if (now - sliceStartTime < TIME_SLICE_MS) return;
    if (now - startTime >= PROGRESS_DELAY_MS) onProgress((files.length + fileFraction) / pickedFiles.length);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartTime = performance.now();
  }

  // One at a time, so that only one file's bytes are in memory.
  for (const file of pickedFiles) files.push(await readInvoiceFile(file, yieldAfterTimeSlice));
  return files;
}

export function useInvoiceFiles(): InvoiceFiles {
  const { documents } = useServices();
  const [files, setFiles] = useState<InvoiceFile[]>([]);
  const [readProgress, setReadProgress] = useState<number | null>(null);
  const pickFiles = useAction(async () => {
    const pickedFiles = await documents.pickFiles({ multiple: true });
    try {
      const newFiles = await readFiles(pickedFiles, setReadProgress);
      setFiles((previousFiles) => [...previousFiles, ...newFiles]);
    } finally {
      setReadProgress(null);
    }
  });
  return { files, pickFiles, readProgress, clearFiles: () => setFiles([]) };
}
