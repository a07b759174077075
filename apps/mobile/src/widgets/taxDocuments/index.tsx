import {
  acceptsManifest,
  listIssuanceProblems,
  listManifestProblems,
  type Load,
  type Trip,
} from '@eixo/domain';
import type { ReactNode } from 'react';

import { TaxDocumentSection } from './TaxDocumentSection';

export function TransportDocumentSection({ load }: { load: Load }): ReactNode {
  return (
    <TaxDocumentSection
      kind="transport"
      subjectId={load.id}
      documentId={load.taxDocument?.id ?? null}
      acceptsDocument={load.status !== 'cancelled'}
      problems={listIssuanceProblems(load)}
      editPath={`/loads/${load.id}/edit`}
    />
  );
}

export function ManifestSection({ trip }: { trip: Trip }): ReactNode {
  return (
    <TaxDocumentSection
      kind="manifest"
      subjectId={trip.id}
      documentId={trip.manifest?.id ?? null}
      acceptsDocument={acceptsManifest(trip)}
      problems={listManifestProblems(trip)}
    />
  );
}
