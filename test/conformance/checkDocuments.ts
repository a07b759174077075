import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { hasValidAccessKeyCheckDigit } from '@eixo/domain';
import { validateXML } from 'xmllint-wasm';

import {
  readAuthorization,
  readEventRegistration,
} from '../../apps/functions/src/gateways/fiscal/authority/replies';
import type { Credentials } from '../../apps/functions/src/gateways/fiscal/certificates/readCertificateFile';
import {
  buildCancellationEvent,
  buildClosingEvent,
  signEvent,
} from '../../apps/functions/src/gateways/fiscal/documents/buildEvents';
import {
  buildQueryRequest,
  buildStatusRequest,
} from '../../apps/functions/src/gateways/fiscal/documents/buildRequests';
import { buildSignedDocument } from '../../apps/functions/src/gateways/fiscal/documents/buildSignedDocument';
import { LAYOUTS } from '../../apps/functions/src/gateways/fiscal/layouts';
import { isSignatureValid } from '../fakes/sefaz/isSignatureValid';
import { buildEventReceipt } from '../fakes/sefaz/SefazServer';
import { createCompanyIdentity, createRootIdentity } from '../fixtures/certificates';
import { type ConformanceCase, generateCases } from './generateCases';

const CASE_COUNT = 216;
const PROTOCOL = '135270000000001';

export interface CheckResult {
  name: string;
  checkedCount: number;
  failures: string[];
}

type Sample = [schemaPath: string, xml: string];

/** The main schemas accept anything in `infModal` and `detEvento`, so those contents are validated apart. */
function extractElement(xml: string, name: string, namespace: string): string {
  const content = new RegExp(`<${name}>(.*)</${name}>`, 's').exec(xml)?.[1];
  return `<${name} xmlns="${namespace}">${content}</${name}>`;
}

function buildSamples(
  { subject, parameters, cancellationReason }: ConformanceCase,
  credentials: Credentials,
): Sample[] {
  const { kind } = subject;
  const { environment, issuedAt, settings } = parameters;
  const { name, prefix, namespace, version } = LAYOUTS[kind];
  const getSchemaPath = (schemaName: string): string => `${prefix}/${schemaName}_v${version}.xsd`;
  const { accessKey, xml } = buildSignedDocument(subject, parameters, credentials);
  if (!hasValidAccessKeyCheckDigit(accessKey)) throw new Error(`Invalid accessKey ${accessKey}`);

  const document = { companyId: subject.company.id, kind, environment, accessKey, xml, protocol: PROTOCOL };
  const protocolXml =
    `<infProt><tpAmb>2</tpAmb><verAplic>TEST</verAplic><ch${name}>${accessKey}</ch${name}>` +
    `<dhRecbto>2027-01-11T09:30:00-03:00</dhRecbto><nProt>${PROTOCOL}</nProt>` +
    '<cStat>100</cStat><xMotivo>Autorizado</xMotivo></infProt>';
  const authorization = readAuthorization(document, { reason: '', protocolXml });
  if (authorization.status !== 'authorized') throw new Error(authorization.reason);

  const events = [
    buildCancellationEvent(document, cancellationReason),
    ...(kind === 'manifest' ? [buildClosingEvent({ ...document, xml: authorization.xml }, issuedAt)] : []),
  ];
  return [
    [getSchemaPath(prefix), xml],
    [getSchemaPath(`${prefix}ModalRodoviario`), extractElement(xml, 'rodo', namespace)],
    [getSchemaPath(`proc${name}`), authorization.xml],
    [getSchemaPath(`consSit${name}`), buildQueryRequest(document)],
    [
      getSchemaPath(`consStatServ${name}`),
      buildStatusRequest({ kind, environment, state: settings.address.state }),
    ],
    ...events.flatMap((event): Sample[] => {
      const eventXml = signEvent(document, event, issuedAt, credentials);
      const detailName = String(Object.keys(event.detail));
      const body = `<Body>${buildEventReceipt(name, eventXml, '135')}</Body>`;
      const registration = readEventRegistration(kind, event.resultingStatus, body, eventXml);
      return [
        [getSchemaPath(`procEvento${name}`), String(registration.eventXml)],
        [getSchemaPath(`evento${name}`), eventXml],
        [getSchemaPath(detailName), extractElement(eventXml, detailName, namespace)],
      ];
    }),
  ];
}

async function validateSamples(schemaFile: string, xmlTexts: string[]): Promise<string[]> {
  const directory = path.dirname(schemaFile);
  const files = readdirSync(directory).map((fileName) => ({
    fileName,
    contents: readFileSync(path.join(directory, fileName), 'utf8'),
  }));
  const isMainSchema = ({ fileName }: { fileName: string }): boolean =>
    fileName === path.basename(schemaFile);
  const { valid, errors, rawOutput } = await validateXML({
    xml: xmlTexts.map((contents, index) => ({ fileName: `sample-${index}.xml`, contents })),
    schema: files.filter(isMainSchema),
    preload: files.filter((file) => !isMainSchema(file)),
    maxMemoryPages: 8_192,
  });
  if (valid) return [];
  const messages = errors
    .map(({ rawMessage }) => rawMessage)
    .filter((message) => !message.endsWith('validates'));
  return messages.length > 0 ? messages : [rawOutput];
}

/** Validates seeded documents, events and requests against the schemas in `schemaDirectory`. */
export async function checkDocuments(schemaDirectory: string): Promise<CheckResult[]> {
  const credentials = { ...createCompanyIdentity(createRootIdentity()), chainPem: '' };
  const samples = generateCases(CASE_COUNT).flatMap((testCase) => buildSamples(testCase, credentials));

  const results: CheckResult[] = [];
  for (const name of new Set(samples.map(([schemaPath]) => schemaPath))) {
    const xmlTexts = samples.filter(([schemaPath]) => schemaPath === name).map(([, xml]) => xml);
    const failures = await validateSamples(path.join(schemaDirectory, name), xmlTexts);
    results.push({ name, checkedCount: xmlTexts.length, failures });
  }

  const signedSamples = samples.filter(([, xml]) => xml.includes('</Signature>'));
  const failures = signedSamples
    .filter(([, xml]) => !isSignatureValid(xml, credentials.certificatePem))
    .map(([schemaPath]) => `Invalid signature in a sample of ${schemaPath}`);
  return [...results, { name: 'signatures', checkedCount: signedSamples.length, failures }];
}
