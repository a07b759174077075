import {
  calculateAccessKeyCheckDigit,
  type Party,
  type RecordFields,
  sumNumbers,
  type TaxDocument,
  type TaxDocumentKind,
} from '@eixo/domain';
import { XMLBuilder } from 'fast-xml-parser';

import type {
  DocumentIdentity,
  EventRegistration,
  FiscalSubject,
  IssuedDocument,
  ManifestSubject,
  PreparedDocument,
  TransportSubject,
} from '../../apps/functions/src/gateways/fiscal/FiscalGateway';
import { EVENT_TYPE_CODES } from '../../apps/functions/src/gateways/fiscal/layouts';

// The official element names with only the values that the records hold. The XML is unsigned and not schema-valid.

const FORMATS = {
  transport: { tag: 'CTe', contentTag: 'infCte', path: 'cte', model: '57', version: '4.00' },
  manifest: { tag: 'MDFe', contentTag: 'infMDFe', path: 'mdfe', model: '58', version: '3.00' },
};

const builder = new XMLBuilder({ ignoreAttributes: false });

export interface FakeAuthorization {
  accessKey: string;
  protocol: string;
  authorizedAt: Date;
}

function formatAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}

function formatBrasiliaTime(instant: Date): string {
  return `${new Date(instant.getTime() - 3 * 3_600_000).toISOString().slice(0, 19)}-03:00`;
}

/** `Campinas, SP` as a city and a state. */
function splitPlace(place: string): { xMun: string; UF: string } {
  const [, city = place, state = ''] = /^(.*), ([A-Z]{2})$/.exec(place) ?? [];
  return { xMun: city, UF: state };
}

function buildTaxId(taxId: string): object {
  return taxId.length === 11 ? { CPF: taxId } : { CNPJ: taxId };
}

function buildParty(
  { name, taxId, stateRegistration, address }: Omit<Party, 'address'> & { address: Party['address'] | null },
  addressTag: string,
  place: string,
): object {
  return {
    ...buildTaxId(taxId),
    IE: stateRegistration,
    xNome: name,
    [addressTag]: address
      ? {
          xLgr: address.street,
          nro: address.number,
          xBairro: address.district,
          xMun: address.cityName,
          CEP: address.postalCode,
          UF: address.state,
        }
      : splitPlace(place),
  };
}

function buildTransportGroups({ load, customer, chargeCents }: TransportSubject, ide: object): object {
  const [origin, destination] = [splitPlace(load.origin), splitPlace(load.destination)];
  const total = formatAmount(chargeCents ?? 0);
  return {
    ide: {
      ...ide,
      CFOP: origin.UF === destination.UF ? '5353' : '6353',
      natOp: 'Prestação de serviço de transporte',
      tpCTe: 0,
      tpServ: 0,
      xMunIni: origin.xMun,
      UFIni: origin.UF,
      xMunFim: destination.xMun,
      UFFim: destination.UF,
      toma4: { toma: 4, ...buildParty(customer, 'enderToma', customer.city) },
    },
    rem: buildParty(load.sender ?? customer, 'enderReme', load.origin),
    dest: load.recipient ? buildParty(load.recipient, 'enderDest', '') : { enderDest: destination },
    vPrest: { vTPrest: total, vRec: total, Comp: { xNome: 'Frete', vComp: total } },
    imp: { ICMS: { ICMSSN: { CST: '90', indSN: 1 } } },
    infCTeNorm: {
      infCarga: {
        vCarga: formatAmount(load.cargoValueCents ?? 0),
        proPred: load.description,
        infQ: [
          { cUnid: '01', tpMed: 'PESO BRUTO', qCarga: (load.weightKg ?? 0).toFixed(4) },
          { cUnid: '03', tpMed: 'VOLUMES', qCarga: (load.volumeCount ?? 0).toFixed(4) },
        ],
      },
      infDoc: { infNFe: load.invoiceKeys.map((chave) => ({ chave })) },
    },
  };
}

function buildManifestGroups(
  { trip, vehicle, trailers, driver, aggregate, loads }: ManifestSubject,
  ide: object,
): object {
  const driverOrOwner = driver ?? aggregate;
  return {
    ide: {
      ...ide,
      UFIni: splitPlace(trip.stops.at(0)?.place ?? '').UF,
      UFFim: splitPlace(trip.stops.at(-1)?.place ?? '').UF,
      infPercurso: trip.crossedStates.map((UFPer) => ({ UFPer })),
    },
    infModal: {
      rodo: {
        infANTT: {
          infCIOT: trip.ciotCode ? { CIOT: trip.ciotCode } : undefined,
          infPag: aggregate ? { vContrato: formatAmount(trip.agreedFreightCents) } : undefined,
        },
        veicTracao: {
          placa: vehicle.plate,
          prop: aggregate ? { RNTRC: aggregate.rntrc } : undefined,
          condutor: driverOrOwner ? { xNome: driverOrOwner.name, CPF: driverOrOwner.taxId } : undefined,
        },
        veicReboque: trailers.map(({ plate }) => ({ placa: plate })),
      },
    },
    infDoc: {
      infMunDescarga: loads.map(({ load, transportDocument }) => ({
        xMunDescarga: splitPlace(load.destination).xMun,
        ...(transportDocument
          ? { infCTe: { chCTe: transportDocument.accessKey } }
          : { infNFe: load.invoiceKeys.map((chNFe) => ({ chNFe })) }),
      })),
    },
    tot: {
      vCarga: formatAmount(sumNumbers(loads.map(({ load }) => load.cargoValueCents ?? 0))),
      cUnid: '01',
      qCarga: sumNumbers(loads.map(({ load }) => load.weightKg ?? 0)).toFixed(4),
    },
  };
}

function buildAccessKey(
  { kind, company }: FiscalSubject,
  { series, number, issuedAt }: DocumentIdentity,
): string {
  const body = [
    '35',
    formatBrasiliaTime(issuedAt).slice(2, 7).replace('-', ''),
    company.taxId.padStart(14, '0'),
    FORMATS[kind].model,
    String(series).padStart(3, '0'),
    String(number).padStart(9, '0'),
    '1',
    String(issuedAt.getTime()).slice(-8),
  ].join('');
  return body + calculateAccessKeyCheckDigit(body);
}

export function prepareFakeDocument(
  subject: FiscalSubject,
  identity: DocumentIdentity,
  accessKey = buildAccessKey(subject, identity),
): PreparedDocument {
  const { tag, contentTag, path, model, version } = FORMATS[subject.kind];
  const { company } = subject;
  const tpAmb = identity.environment === 'production' ? 1 : 2;
  const ide = { mod: model, serie: identity.series, dhEmi: formatBrasiliaTime(identity.issuedAt), tpAmb };
  const xml = builder.build({
    [tag]: {
      '@_xmlns': `http://www.portalfiscal.inf.br/${path}`,
      [contentTag]: {
        '@_versao': version,
        '@_Id': tag + accessKey,
        ...(subject.kind === 'transport'
          ? buildTransportGroups(subject, { ...ide, nCT: identity.number })
          : buildManifestGroups(subject, { ...ide, nMDF: identity.number })),
        emit: {
          ...buildTaxId(company.taxId),
          xNome: company.name,
          enderEmit: { ...splitPlace(company.city), fone: company.phone },
        },
      },
      [`inf${tag}Supl`]: {
        [`qrCod${tag}`]: `https://dfe-portal.svrs.rs.gov.br/${path}/qrCode?ch${tag}=${accessKey}&tpAmb=${tpAmb}`,
      },
    },
  });
  return { accessKey, xml, totalCents: subject.kind === 'transport' ? (subject.chargeCents ?? 0) : 0 };
}

export function attachFakeProtocol(
  kind: TaxDocumentKind,
  xml: string,
  { accessKey, protocol, authorizedAt }: FakeAuthorization,
): string {
  const { tag, path, version } = FORMATS[kind];
  const infProt = {
    [`ch${tag}`]: accessKey,
    dhRecbto: formatBrasiliaTime(authorizedAt),
    nProt: protocol,
    cStat: 100,
  };
  const protocolXml = builder.build({ [`prot${tag}`]: { '@_versao': version, infProt } });
  return `<?xml version="1.0" encoding="UTF-8"?><${path}Proc xmlns="http://www.portalfiscal.inf.br/${path}" versao="${version}">${xml}${protocolXml}</${path}Proc>`;
}

export function buildFakeEventXml(
  { kind, accessKey }: IssuedDocument,
  status: EventRegistration['status'],
): string {
  const { tag, path, version } = FORMATS[kind];
  const infEvento = { [`ch${tag}`]: accessKey, tpEvento: EVENT_TYPE_CODES[status] };
  return builder.build({
    [`procEvento${tag}`]: {
      '@_xmlns': `http://www.portalfiscal.inf.br/${path}`,
      '@_versao': version,
      [`evento${tag}`]: { infEvento },
      [`retEvento${tag}`]: { infEvento: { cStat: 135, ...infEvento } },
    },
  });
}

/** The `taxDocumentContents` fields of a seeded authorized `document`, as if the fake had authorized it. */
export function buildFakeContent(
  subject: FiscalSubject,
  document: TaxDocument,
): RecordFields<'taxDocumentContents'> {
  const { id, accessKey, protocol, issuedAt } = document;
  if (!accessKey || !protocol || !issuedAt) throw new Error(`Tax document ${id} was never authorized.`);
  const authorizedAt = new Date(issuedAt);
  const { xml, totalCents } = prepareFakeDocument(
    subject,
    { ...document, issuedAt: authorizedAt },
    accessKey,
  );
  return {
    totalCents,
    xml: attachFakeProtocol(subject.kind, xml, { accessKey, protocol, authorizedAt }),
    request: null,
    queryTimes: [],
  };
}
