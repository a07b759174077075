import {
  DomainError,
  type FiscalSettingsFields,
  isValidTaxId,
  listMissingSettings,
  type MissingField,
} from '@eixo/domain';

import type { FiscalSubject } from '../FiscalGateway';
import { checkManifest } from './checkManifest';
import { checkRecord } from './checkRecord';
import { checkTransportDocument } from './checkTransportDocument';
import { isCpf } from './elements';

/** Every value that the document for `subject` lacks. Throws a `DomainError` for a case outside the scope. */
export function findMissingFields(
  subject: FiscalSubject,
  settings: FiscalSettingsFields,
  now: Date,
): MissingField[] {
  const { id, name, taxId } = subject.company;
  if (isCpf(taxId)) throw new DomainError('sefaz.individualIssuer');
  return [
    ...checkRecord('companies', id, name, { taxId: isValidTaxId(taxId) }),
    ...listMissingSettings(settings, subject.kind, now).map((field): MissingField => ({
      field,
      collection: 'fiscalSettings',
      id,
      recordName: name,
    })),
    ...(subject.kind === 'transport'
      ? checkTransportDocument(subject, settings)
      : checkManifest(subject, settings.environment)),
  ];
}
