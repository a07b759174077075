import {
  DomainError,
  hasAuthorizedXml,
  type TaxDocumentPrintout,
  taxDocumentRequestSchema,
} from '@eixo/domain';

import { defineMemberCallable } from '../core/callable';
import { FISCAL_ROLES, requireDocumentAccess } from './access';
import { readPrintout } from './readPrintout';

/** The XML is read here because a manifest's XML holds prices, which its printing dispatcher must not get. */
export const getTaxDocumentPrintout = defineMemberCallable(
  { roles: FISCAL_ROLES, requestSchema: taxDocumentRequestSchema },
  async ({ user, readRecords }, { documentId }): Promise<TaxDocumentPrintout> => {
    const [document, { xml }] = await readRecords(async (transaction) => {
      const storedDocument = await transaction.get('taxDocuments', documentId);
      requireDocumentAccess(user, storedDocument.kind);
      if (!hasAuthorizedXml(storedDocument)) throw new DomainError('fiscal.neverAuthorized');
      return [storedDocument, await transaction.get('taxDocumentContents', documentId)] as const;
    });
    return readPrintout(document, xml);
  },
);
