import type {
  ManifestPrintout,
  PrintedParty,
  PrintedTax,
  PrintoutHeader,
  TaxDocument,
  TaxDocumentPrintout,
  TransportPrintout,
} from '@eixo/domain';

import { XmlElement } from './XmlElement';

type Body<Printout> = Omit<Printout, Exclude<keyof PrintoutHeader, 'number' | 'rntrc' | 'notes'>>;

const ELEMENT_NAMES = {
  transport: { tag: 'CTe', contentTag: 'infCte' },
  manifest: { tag: 'MDFe', contentTag: 'infMDFe' },
};

/** The element that `toma3/toma` refers to, by its value. Any other payer is stated in `toma4`. */
const PAYER_PATHS: Record<string, string> = { 0: 'rem', 1: 'exped', 2: 'receb', 3: 'dest' };

/** The values of the authorized `xml` that the DACTE or DAMDFE prints. */
export function readPrintout(
  { kind, status }: Pick<TaxDocument, 'kind' | 'status'>,
  xml: string,
): TaxDocumentPrintout {
  const { tag, contentTag } = ELEMENT_NAMES[kind];
  const root = XmlElement.parse(xml).get(`${tag.toLowerCase()}Proc`);
  const content = root.get(`${tag}/${contentTag}`);
  if (!content.isPresent) throw new Error(`The authorized XML has no ${contentTag} element.`);

  return {
    accessKey: content.getText('@_Id').slice(tag.length),
    model: content.getText('ide/mod'),
    series: content.getText('ide/serie'),
    issuedAt: content.getText('ide/dhEmi'),
    protocol: root.getText(`prot${tag}/infProt/nProt`),
    authorizedAt: root.getText(`prot${tag}/infProt/dhRecbto`),
    qrCodeUrl: root.getText(`${tag}/inf${tag}Supl/qrCod${tag}`),
    issuer: readParty(content.get('emit')),
    isTest: content.getText('ide/tpAmb') === '2',
    isCancelled: status === 'cancelled',
    ...(kind === 'transport' ? readTransportBody(content) : readManifestBody(content)),
  };
}

/** Each party names its address element differently, such as `enderReme` or `enderDest`. */
function readParty(party: XmlElement): PrintedParty {
  return {
    name: party.getText('xNome'),
    taxId: party.getText('CNPJ', 'CPF'),
    stateRegistration: party.getText('IE'),
    address: ['xLgr', 'nro', 'xCpl', 'xBairro'].flatMap((name) => party.listTexts(`*/${name}`)).join(', '),
    city: party.getText('*/xMun'),
    state: party.getText('*/UF'),
    postalCode: party.getText('*/CEP'),
    country: party.getText('*/xPais'),
    phone: party.getText('fone', '*/fone'),
  };
}

function readTax(group: XmlElement, name: string): PrintedTax {
  return { rate: group.getText(`g${name}/p${name}`), amount: group.getText(`g${name}/v${name}`) };
}

function readTransportBody(content: XmlElement): Body<TransportPrintout> {
  const ide = content.get('ide');
  const cargo = content.get('infCTeNorm/infCarga');
  const icms = content.get('imp/ICMS/*');
  const reformTaxes = content.get('imp/IBSCBS/gIBSCBS');
  const simplesTaxes = content.get('imp/IBSCBS/gTribSN');
  const payerRole = ide.getText('toma3/toma', 'toma4/toma');
  const readPlace = (suffix: string): string =>
    [`UF${suffix}`, `xMun${suffix}`].flatMap((name) => ide.listTexts(name)).join(' - ');

  return {
    kind: 'transport',
    number: ide.getText('nCT'),
    rntrc: content.getText('infCTeNorm/infModal/rodo/RNTRC'),
    notes: content.getText('compl/xObs'),
    documentType: ide.getText('tpCTe'),
    serviceType: ide.getText('tpServ'),
    operationCode: ide.getText('CFOP'),
    operationName: ide.getText('natOp'),
    origin: readPlace('Ini'),
    destination: readPlace('Fim'),
    sender: readParty(content.get('rem')),
    recipient: readParty(content.get('dest')),
    payer: readParty(content.get(PAYER_PATHS[payerRole] ?? 'ide/toma4')),
    payerRole,
    product: cargo.getText('proPred'),
    cargoValue: cargo.getText('vCarga'),
    quantities: cargo.list('infQ').map((quantity) => ({
      name: quantity.getText('tpMed'),
      unit: quantity.getText('cUnid'),
      amount: quantity.getText('qCarga'),
    })),
    components: content
      .list('vPrest/Comp')
      .map((component) => ({ name: component.getText('xNome'), amount: component.getText('vComp') })),
    serviceValue: content.getText('vPrest/vTPrest'),
    receivableValue: content.getText('vPrest/vRec'),
    icms: {
      situation: icms.getText('CST'),
      isSimplesNacional: icms.getText('indSN') === '1',
      base: icms.getText('vBC', 'vBCSTRet', 'vBCOutraUF'),
      rate: icms.getText('pICMS', 'pICMSSTRet', 'pICMSOutraUF'),
      amount: icms.getText('vICMS', 'vICMSSTRet', 'vICMSOutraUF'),
      baseReduction: icms.getText('pRedBC', 'pRedBCOutraUF'),
    },
    reformTaxes: reformTaxes.isPresent
      ? {
          base: reformTaxes.getText('vBC'),
          stateIbs: readTax(reformTaxes, 'IBSUF'),
          cityIbs: readTax(reformTaxes, 'IBSMun'),
          cbs: readTax(reformTaxes, 'CBS'),
        }
      : null,
    simplesTaxes: simplesTaxes.isPresent
      ? { ibs: readTax(simplesTaxes, 'IBSSN'), cbs: readTax(simplesTaxes, 'CBSSN') }
      : null,
    documentTotal: content.getText('imp/vTotDFe'),
    invoiceKeys: content.listTexts('infCTeNorm/infDoc/infNFe/chave'),
  };
}

function readManifestBody(content: XmlElement): Body<ManifestPrintout> {
  const road = content.get('infModal/rodo');
  const rntrc = road.getText('infANTT/RNTRC');

  return {
    kind: 'manifest',
    number: content.getText('ide/nMDF'),
    rntrc,
    notes: content.getText('infAdic/infCpl'),
    originState: content.getText('ide/UFIni'),
    destinationState: content.getText('ide/UFFim'),
    crossedStates: content.listTexts('ide/infPercurso/UFPer'),
    weight: content.getText('tot/qCarga'),
    weightUnit: content.getText('tot/cUnid'),
    ciotCodes: road.listTexts('infANTT/infCIOT/CIOT'),
    vehicles: [...road.list('veicTracao'), ...road.list('veicReboque')].map((vehicle) => ({
      plate: vehicle.getText('placa'),
      rntrc: vehicle.getText('prop/RNTRC') || rntrc,
    })),
    drivers: road
      .list('veicTracao/condutor')
      .map((driver) => ({ name: driver.getText('xNome'), taxId: driver.getText('CPF') })),
    insurances: content.list('seg').map((insurance) => ({
      insurer: insurance.getText('infSeg/xSeg'),
      policy: insurance.getText('nApol'),
      endorsements: insurance.listTexts('nAver'),
    })),
    documents: content.list('infDoc/infMunDescarga').flatMap((unloading) => {
      const city = unloading.getText('xMunDescarga');
      return [
        ...unloading
          .listTexts('infCTe/chCTe')
          .map((accessKey) => ({ type: 'CT-e' as const, accessKey, city })),
        ...unloading
          .listTexts('infNFe/chNFe')
          .map((accessKey) => ({ type: 'NF-e' as const, accessKey, city })),
      ];
    }),
  };
}
