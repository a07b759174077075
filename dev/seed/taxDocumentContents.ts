import type { TaxDocumentContent } from '@eixo/domain';

import { buildFakeContent } from '../../test/fakes/fakeFiscalXml';
import { buildRecord } from './recordBuilders';
import type { RecordSet } from './writeRecords';

/** The XML that the fake authority would have returned for each authorized transport document in `records`. */
export function buildTaxDocumentContents({
  companies = [],
  customers = [],
  loads = [],
  loadCharges = [],
  taxDocuments = [],
}: RecordSet): TaxDocumentContent[] {
  const [company] = companies;
  return taxDocuments.flatMap((document) => {
    const load = loads.find(({ id }) => id === document.loadId);
    const customer = customers.find(({ id }) => id === load?.customerId);
    if (!company || !load || !customer || document.status !== 'authorized') return [];

    const chargeCents = loadCharges.find(({ id }) => id === load.id)?.amountCents ?? null;
    const content = buildFakeContent({ kind: 'transport', company, load, customer, chargeCents }, document);
    return [
      buildRecord('taxDocumentContents', company.id, {
        id: document.id,
        createdAt: document.createdAt,
        ...content,
      }),
    ];
  });
}
