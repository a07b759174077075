import { type CalendarDate, DomainError, type TaxDocument } from '@eixo/domain';

import { listMonthTaxDocuments } from '@/entities/taxDocument/queries';
import { splitIntoChunks } from '@/shared/database';
import type { SharedFile } from '@/shared/services';
import type { Workspace } from '@/shared/session';
import { ZipArchive } from '@/shared/zip';

import { fetchContent } from '../api/contents';

/** One request per document: the rules refuse a query for 30 ids, which they evaluate once per id. */
const CONCURRENT_REQUEST_COUNT = 30;
const FILE_TYPES = { transport: 'cte', manifest: 'mdfe' } as const;

/** The name that accounting software expects, such as `<access key>-cte.xml`. */
export function getXmlFileName({ accessKey, kind }: TaxDocument): string {
  return `${accessKey}-${FILE_TYPES[kind]}.xml`;
}

function getEventFileName({ accessKey, kind, status }: TaxDocument): string {
  return `${accessKey}-${FILE_TYPES[kind]}-${status === 'cancelled' ? 'cancelamento' : 'encerramento'}.xml`;
}

function getDirectoryName({ kind, status }: TaxDocument): string {
  return FILE_TYPES[kind] + (status === 'cancelled' ? '-cancelados' : '');
}

/** A zip of the month's authorized documents and their events. It compresses as the files arrive, so the screen stays responsive. */
export async function buildMonthArchive(
  workspace: Workspace,
  monthStart: CalendarDate,
  reportProgress: (packedCount: number) => void,
): Promise<SharedFile> {
  if (!workspace.sync.status.getState().isHistoryComplete) throw new DomainError('fiscal.historyIncomplete');
  const documents = await listMonthTaxDocuments.run(workspace.cache, { monthStart });

  const archive = new ZipArchive();
  let packedCount = 0;
  for (const batch of splitIntoChunks(documents, CONCURRENT_REQUEST_COUNT)) {
    await Promise.all(
      batch.map(async (document) => {
        const { xml, eventXml } = await fetchContent(workspace, document);
        const directoryName = getDirectoryName(document);
        archive.addText(`${directoryName}/${getXmlFileName(document)}`, xml);
        if (eventXml) archive.addText(`${directoryName}/${getEventFileName(document)}`, eventXml);
      }),
    );
    packedCount += batch.length;
    reportProgress(packedCount);
  }

  return {
    fileName: `xml-${monthStart.slice(0, 7)}.zip`,
    mimeType: 'application/zip',
    content: archive.finish(),
  };
}
