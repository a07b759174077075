import { type CalendarDate, DomainError, type TaxDocument } from '@eixo/domain';

import { listMonthTaxDocuments } from '@/entities/taxDocument/queries';
import { splitIntoChunks } from '@/shared/database';
import type { SharedFile } from '@/shared/services';
import type { Workspace } from '@/shared/session';
import { ZipArchive } from '@/shared/zip';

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

  const archive = new ZipArchive();
  let packedCount = 0;
  for (const batch of splitIntoChunks(documents, CONCURRENT_REQUEST_COUNT)) {
    await Promise.all(
      batch.map(async (document) => {
        const { xml } = await fetchContent(workspace, document);
        archive.addText(getArchivePath(document), xml);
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
