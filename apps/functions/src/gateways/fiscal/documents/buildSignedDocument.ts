import { calculateAccessKeyCheckDigit, DomainError } from '@eixo/domain';

import { getQrCodeUrl } from '../authority/endpoints';
import type { Credentials } from '../certificates/readCertificateFile';
import type { FiscalSubject, PreparedDocument } from '../FiscalGateway';
import { ENVIRONMENT_CODES, LAYOUTS } from '../layouts';
import { formatStateTime, getStateIbgeCode } from '../states';
import { buildXml } from '../xml';
import { buildManifest } from './buildManifest';
import { buildTransportDocument } from './buildTransportDocument';
import { type DocumentContext, NORMAL_EMISSION } from './elements';
import { findMissingFields } from './findMissingFields';
import { signXml } from './signXml';

type DocumentParameters = Omit<DocumentContext, 'accessKey'>;

export function buildSignedDocument(
  subject: FiscalSubject,
  parameters: DocumentParameters,
  credentials: Credentials,
): PreparedDocument {
  const { kind } = subject;
  const { settings, environment, issuedAt } = parameters;
  if (findMissingFields(subject, settings, issuedAt).length > 0)
    throw new DomainError('sefaz.incompleteDocument');

  const { name, namespace, version, signedElement } = LAYOUTS[kind];
  const accessKey = buildAccessKey(subject, parameters);
  const context = { ...parameters, accessKey };
  const { elements, totalCents } =
    kind === 'transport' ? buildTransportDocument(subject, context) : buildManifest(subject, context);
  const qrCodeUrl = getQrCodeUrl({ kind, environment, state: settings.address.state });

  const xml = buildXml({
    [name]: {
      '@xmlns': namespace,
      [signedElement]: { '@versao': version, '@Id': name + accessKey, ...elements },
      [`inf${name}Supl`]: {
        [`qrCod${name}`]: `${qrCodeUrl}?ch${name}=${accessKey}&tpAmb=${ENVIRONMENT_CODES[environment]}`,
      },
    },
  });
  return { accessKey, totalCents, xml: signXml(xml, signedElement, credentials) };
}

function buildAccessKey(
  { kind, company }: FiscalSubject,
  { settings, issuedAt, series, number, randomCode }: DocumentParameters,
): string {
  const { state } = settings.address;
  const keyBody = [
    getStateIbgeCode(state),
    formatStateTime(issuedAt, state, 'yyMM'),
    company.taxId,
    LAYOUTS[kind].model,
    String(series).padStart(3, '0'),
    String(number).padStart(9, '0'),
    NORMAL_EMISSION,
    randomCode,
  ].join('');
  return keyBody + calculateAccessKeyCheckDigit(keyBody);
}
