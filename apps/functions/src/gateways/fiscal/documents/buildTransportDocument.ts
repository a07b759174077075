import { type FiscalEnvironment, type Party, type TaxRegime, toFiscalText } from '@eixo/domain';

import type { TransportSubject } from '../FiscalGateway';
import { ENVIRONMENT_CODES, LAYOUTS } from '../layouts';
import { formatStateTime, getStateIbgeCode } from '../states';
import type { XmlElement } from '../xml';
import { buildTaxes } from './buildTaxes';
import {
  APPLICATION_VERSION,
  buildAddress,
  buildIssuer,
  buildTaxId,
  buildTechnicalContact,
  type DocumentBody,
  type DocumentContext,
  formatCents,
  KILOGRAM_UNIT,
  NORMAL_EMISSION,
  requireValue,
} from './elements';
import { EXEMPT_REGISTRATION, getPayer, isIcmsContributor, normalizeParty, type Payer } from './parties';

/** Rules 646 to 649 require this name in the test environment. */
const TEST_PARTY_NAME = 'CTE EMITIDO EM AMBIENTE DE HOMOLOGACAO - SEM VALOR FISCAL';
const REGIME_ELEMENTS: Record<TaxRegime, XmlElement> = {
  normal: { CRT: '3' },
  simples: { CRT: '1' },
  simplesRegular: { CRT: '1', tpRegimeIBSCBS: '1' },
};
const PAYER_CODES = { sender: '0', recipient: '3', thirdParty: '4' } as const;
const PIECE_UNIT = '03';

/** The content of `infCte` for an ordinary road CT-e. */
export function buildTransportDocument(subject: TransportSubject, context: DocumentContext): DocumentBody {
  const { settings, environment } = context;
  const sender = normalizeParty(requireValue(subject.load.sender, 'load.sender'));
  const recipient = normalizeParty(requireValue(subject.load.recipient, 'load.recipient'));
  const serviceCents = requireValue(subject.chargeCents, 'chargeCents');
  const states = { originState: sender.address.state, destinationState: recipient.address.state };
  const taxes = buildTaxes(serviceCents, settings, states);

  const elements = {
    ide: buildIdentification(context, sender, recipient, getPayer(subject)),
    emit: { ...buildIssuer(subject.company, settings), ...REGIME_ELEMENTS[settings.taxRegime] },
    rem: { ...buildParty(sender, environment), enderReme: buildAddress(sender.address) },
    dest: { ...buildParty(recipient, environment), enderDest: buildAddress(recipient.address) },
    vPrest: {
      vTPrest: formatCents(serviceCents),
      vRec: formatCents(serviceCents),
      Comp: { xNome: 'FRETE', vComp: formatCents(serviceCents) },
    },
    imp: taxes.elements,
    infCTeNorm: {
      infCarga: buildCargo(subject),
      infDoc: { infNFe: subject.load.invoiceKeys.map((key) => ({ chave: key })) },
      infModal: { '@versaoModal': LAYOUTS.transport.version, rodo: { RNTRC: settings.rntrc } },
    },
    infRespTec: buildTechnicalContact(settings),
  };
  return { elements, totalCents: taxes.totalCents };
}

function buildIdentification(
  context: DocumentContext,
  { address: origin }: Party,
  { address: destination }: Party,
  payer: Payer,
): XmlElement {
  const issuerAddress = context.settings.address;
  const serviceCode = isIcmsContributor(payer) ? '353' : '357';
  const nonContributorCode = payer.stateRegistration === EXEMPT_REGISTRATION ? '2' : '9';
  return {
    cUF: getStateIbgeCode(issuerAddress.state),
    cCT: context.randomCode,
    CFOP:
      (origin.state === destination.state ? '5' : '6') +
      (origin.state === issuerAddress.state ? serviceCode : '932'),
    natOp: 'PRESTACAO DE SERVICO DE TRANSPORTE',
    mod: LAYOUTS.transport.model,
    serie: context.series,
    nCT: context.number,
    dhEmi: formatStateTime(context.issuedAt, issuerAddress.state),
    tpImp: '1', // Portrait
    tpEmis: NORMAL_EMISSION,
    cDV: context.accessKey.slice(-1),
    tpAmb: ENVIRONMENT_CODES[context.environment],
    tpCTe: '0', // Not a complement or a substitute
    procEmi: '0', // The taxpayer's own software
    verProc: APPLICATION_VERSION,
    cMunEnv: issuerAddress.cityCode,
    xMunEnv: toFiscalText(issuerAddress.cityName),
    UFEnv: issuerAddress.state,
    modal: '01', // Road
    tpServ: '0', // Not subcontracted or redispatched
    cMunIni: origin.cityCode,
    xMunIni: toFiscalText(origin.cityName),
    UFIni: origin.state,
    cMunFim: destination.cityCode,
    xMunFim: toFiscalText(destination.cityName),
    UFFim: destination.state,
    retira: '1', // Delivered, not collected
    indIEToma: isIcmsContributor(payer) ? '1' : nonContributorCode,
    ...buildPayer(payer),
  };
}

function buildPayer(payer: Payer): XmlElement {
  const toma = PAYER_CODES[payer.role];
  if (payer.role !== 'thirdParty') return { toma3: { toma } };
  return { toma4: { toma, ...buildParty(payer, 'production'), enderToma: buildAddress(payer.address) } };
}

function buildParty(party: Party, environment: FiscalEnvironment): XmlElement {
  return {
    ...buildTaxId(party.taxId),
    IE: party.stateRegistration || undefined,
    xNome: environment === 'test' ? TEST_PARTY_NAME : toFiscalText(party.name),
  };
}

function buildCargo({ load }: TransportSubject): XmlElement {
  const weightKg = requireValue(load.weightKg, 'load.weightKg');
  return {
    vCarga: formatCents(requireValue(load.cargoValueCents, 'load.cargoValueCents')),
    proPred: toFiscalText(load.description),
    infQ: [
      { cUnid: KILOGRAM_UNIT, tpMed: 'PESO BRUTO', qCarga: weightKg.toFixed(4) },
      ...(load.volumeCount
        ? [{ cUnid: PIECE_UNIT, tpMed: 'VOLUMES', qCarga: load.volumeCount.toFixed(4) }]
        : []),
    ],
  };
}
