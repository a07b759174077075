import type { TaxDocument } from '@eixo/domain';

import { type Action, useAction } from '@/shared/feedback';
import { useServices } from '@/shared/services';
import { useWorkspace } from '@/shared/session';

import { fetchContent } from '../api/contents';
import { getTaxDocumentPrintout } from '../api/requests';
import { renderDacte } from '../print/renderDacte';
import { renderDamdfe } from '../print/renderDamdfe';
import { getXmlFileName } from './monthArchive';

/** Shares the DACTE or DAMDFE as a PDF. */
export function useSharePrintout(document: TaxDocument): Action {
  const workspace = useWorkspace();
  const { documents } = useServices();
  return useAction(async () => {
    const printout = await getTaxDocumentPrintout(workspace, document.id);
    await (printout.kind === 'transport'
      ? documents.sharePdf(`DACTE-${printout.number}.pdf`, renderDacte(printout))
      : documents.sharePdf(`DAMDFE-${printout.number}.pdf`, renderDamdfe(printout)));
  });
}

export function useShareXml(document: TaxDocument): Action {
  const workspace = useWorkspace();
  const { documents } = useServices();
  return useAction(async () => {
    const { xml } = await fetchContent(workspace, document);
    await documents.shareFile({
      fileName: getXmlFileName(document),
      mimeType: 'application/xml',
      content: xml,
    });
  });
}
