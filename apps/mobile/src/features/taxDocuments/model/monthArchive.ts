import { type CalendarDate, DomainError, type TaxDocument } from '@eixo/domain';
import { strToU8, Zip, ZipDeflate } from 'fflate';

import { listMonthTaxDocuments } from '@/entities/taxDocument/queries';
import { splitIntoChunks } from '@/shared/database';
import type { SharedFile } from '@/shared/services';
import type { Workspace } from '@/shared/session';

import { fetchContent } from '../api/contents';

const CONCURRENT_REQUEST_COUNT = 30;
const FILE_TYPES = { transport: 'cte', manifest: 'mdfe' } as const;

/** The name that accounting software expects, such as `<access key>-cte.xml`. */
export function getXmlFileName({ accessKey, kind }: TaxDocument): string {
  return `${accessKey}-${FILE_TYPES[kind]}.xml`;
}

function getArchivePath(document: TaxDocument): string {
  const directory = FILE_TYPES[document.kind] + (document.status === 'cancelled' ? '-cancelados' : '');
  return `${directory}/${getXmlFileName(document)}`;
}

/** A zip of the month's authorized XML. It compresses as the files arrive, so the screen stays responsive. */
export async function buildMonthArchive(
  workspace: Workspace,
  monthStart: CalendarDate,
  reportProgress: (packedCount: number) => void,
): Promise<SharedFile> {
  if (!workspace.sync.status.getState().isHistoryComplete) throw new DomainError('fiscal.historyIncomplete');
  const documents = await listMonthTaxDocuments.run(workspace.cache, { monthStart });

  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  let packedCount = 0;
  for (const batch of splitIntoChunks(documents, CONCURRENT_REQUEST_COUNT)) {
    await Promise.all(
      batch.map(async (document) => {
        const { xml } = await fetchContent(workspace, document);
        const file = new ZipDeflate(getArchivePath(document));
        archive.add(file);
        file.push(strToU8(xml), true);
      }),
    );
    packedCount += batch.length;
    reportProgress(packedCount);
  }
  archive.end();

  return {
    fileName: `xml-${monthStart.slice(0, 7)}.zip`,
    mimeType: 'application/zip',
    content: concatenateChunks(chunks),
  };
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
