import type { FiscalSettingsFields } from '@eixo/domain';

import { buildStop } from '../../../../../../dev/seed/recordBuilders';
import { createCompanyIdentity, createRootIdentity } from '../../../../../../test/fixtures/certificates';
import {
  ADDRESSES,
  buildAggregateCrew,
  buildManifestLoad,
  buildManifestSubject,
  buildTransportSubject,
  COMPLETE_SETTINGS,
  RECIPIENT,
  SENDER,
} from '../../../../../../test/fixtures/fiscalSubjects';
import type { FiscalSubject } from '../FiscalGateway';
import { findElements, parseXml } from '../xml';
import { buildSignedDocument } from './buildSignedDocument';

const credentials = { ...createCompanyIdentity(createRootIdentity()), chainPem: '' };

function buildDocument(
  subject: FiscalSubject,
  overrides: Partial<FiscalSettingsFields> = {},
  issuedAt = new Date('2027-01-11T12:00:00Z'),
) {
  const settings = { ...COMPLETE_SETTINGS, ...overrides };
  const { environment } = settings;
  const parameters = { settings, environment, issuedAt, series: 1, number: 1, randomCode: '10203040' };
  const document = buildSignedDocument(subject, parameters, credentials);
  const listElements = (name: string) => findElements(parseXml(document.xml), name);
  return { ...document, listElements, getElement: (name: string) => listElements(name)[0] };
}

function buildRoute(origin: keyof typeof ADDRESSES, destination: keyof typeof ADDRESSES) {
  return buildTransportSubject({
    sender: { ...SENDER, address: ADDRESSES[origin] },
    recipient: { ...RECIPIENT, address: ADDRESSES[destination] },
  });
}

describe('CT-e', () => {
  test('has the access key of its issuer, month, series and number', () => {
    expect(buildDocument(buildTransportSubject()).accessKey).toBe(
      '35270111222333000181570010000000011102030407',
    );
  });

  test("takes its month and offset from the issuer's state", () => {
    const { accessKey, getElement } = buildDocument(
      buildTransportSubject(),
      {},
      new Date('2027-02-01T01:30:00Z'),
    );
    expect([accessKey.slice(2, 6), getElement('dhEmi')]).toEqual(['2701', '2027-01-31T22:30:00-03:00']);
  });

  test('adds IBS and CBS, on a base without ICMS, to its total', () => {
    const { totalCents, getElement } = buildDocument(buildTransportSubject());
    expect(getElement('imp')).toMatchObject({
      ICMS: { ICMS00: { vBC: '3070.00', vICMS: '368.40' } },
      IBSCBS: { gIBSCBS: { vBC: '2701.60', vIBS: '2.70', gCBS: { pCBS: '10.4000', vCBS: '280.97' } } },
      vTotDFe: '3353.67',
    });
    expect(totalCents).toBe(335_367);
  });

  test.each([
    ['campinas', 'santos', '5353', { ICMS00: { pICMS: '18.00' } }],
    ['campinas', 'curitiba', '6353', { ICMS00: { pICMS: '12.00' } }],
    ['campinas', 'salvador', '6353', { ICMS00: { pICMS: '7.00' } }],
    ['salvador', 'campinas', '6932', { ICMSOutraUF: { pICMSOutraUF: '12.00' } }],
    ['curitiba', 'londrina', '5932', { ICMS45: { CST: '40' } }],
  ] as const)('from %s to %s has CFOP %s and %j', (origin, destination, expectedCfop, expectedIcms) => {
    const icmsOtherStateRates = [{ state: 'PR', ratePct: 0 }];
    const { getElement } = buildDocument(buildRoute(origin, destination), { icmsOtherStateRates });
    expect([getElement('CFOP'), getElement('ICMS')]).toMatchObject([expectedCfop, expectedIcms]);
  });

  test('under Simples Nacional, states IBS and CBS at the effective rates and adds neither', () => {
    const { totalCents, getElement } = buildDocument(buildTransportSubject(), {
      taxRegime: 'simples',
      cbsPct: null,
    });
    expect([getElement('CRT'), getElement('tpRegimeIBSCBS'), totalCents]).toEqual(['1', undefined, 307_000]);
    expect(getElement('imp')).toEqual({
      ICMS: { ICMSSN: { CST: '90', indSN: '1' } },
      IBSCBS: {
        CST: '000',
        cClassTrib: '000001',
        gTribSN: {
          gIBSSN: { pIBSSN: '0.0152', vIBSSN: '0.47' },
          gCBSSN: { pCBSSN: '1.3785', vCBSSN: '42.32' },
        },
      },
      vTotDFe: '3070.00',
    });
  });

  test('under hybrid Simples, adds IBS and CBS on a base without the ICMS of the DAS', () => {
    const { totalCents, getElement } = buildDocument(buildTransportSubject(), {
      taxRegime: 'simplesRegular',
    });
    expect([getElement('CRT'), getElement('tpRegimeIBSCBS'), getElement('gTribSN'), totalCents]).toEqual([
      '1',
      '1',
      undefined,
      338_263,
    ]);
    expect(getElement('imp')).toMatchObject({
      ICMS: { ICMSSN: { CST: '90' } },
      IBSCBS: { gIBSCBS: { vBC: '2977.44', vIBS: '2.98', gCBS: { vCBS: '309.65' } } },
      vTotDFe: '3382.63',
    });
  });

  test.each([
    [SENDER.taxId, '0'],
    [RECIPIENT.taxId, '3'],
    ['45723174000110', '4'],
  ])('gives the customer %s the payer code %s', (taxId, expectedCode) => {
    const subject = buildTransportSubject();
    const customer = {
      ...subject.customer,
      taxId,
      stateRegistration: '1234567850',
      address: ADDRESSES.santos,
    };
    expect(buildDocument({ ...subject, customer }).getElement('toma')).toBe(expectedCode);
  });

  test('uses the fixed party name in the test environment', () => {
    expect(buildDocument(buildTransportSubject()).getElement('dest')).toMatchObject({
      xNome: 'CTE EMITIDO EM AMBIENTE DE HOMOLOGACAO - SEM VALOR FISCAL',
    });
  });

  test('keeps markup in a name as text, within Latin-1', () => {
    const subject = buildTransportSubject({ sender: { ...SENDER, name: 'Pão & <Cia>\n“Sul” 🚚' } });
    expect(buildDocument(subject, { environment: 'production' }).getElement('rem')).toMatchObject({
      xNome: 'Pão & <Cia> "Sul"',
    });
  });

  test('is not built while a field is missing', () => {
    expect(() => buildDocument(buildTransportSubject({ sender: null }))).toThrow('sefaz.incompleteDocument');
  });
});

describe('MDF-e', () => {
  test("names the customer as the contractor and payer of the company's own truck", () => {
    expect(buildDocument(buildManifestSubject()).getElement('infANTT')).toMatchObject({
      infContratante: { CNPJ: SENDER.taxId },
      infPag: { CNPJ: SENDER.taxId, vContrato: '3070.00', infBanc: { PIX: '11222333000181' } },
    });
  });

  test("states an aggregate as the tractor's owner, but not as the company trailer's", () => {
    const { getElement } = buildDocument(buildManifestSubject(buildAggregateCrew()));
    expect(getElement('tpTransp')).toBe('2');
    expect(getElement('veicTracao')).toMatchObject({
      tpRod: '03',
      prop: { CPF: '12345678909', RNTRC: '12345678' },
    });
    expect(getElement('veicReboque')).toEqual({
      placa: 'ABC1234',
      tara: '9000',
      capKG: '24000',
      tpCar: '05',
      UF: 'SP',
    });
  });

  test("states the CIOT without its verifier, and the aggregate's advance and balance", () => {
    expect(buildDocument(buildManifestSubject(buildAggregateCrew())).getElement('infANTT')).toMatchObject({
      infCIOT: { CIOT: '123456789012' },
      infPag: {
        vContrato: '5000.00',
        vAdiant: '2000.00',
        infPrazo: { vParcela: '3000.00', dVenc: '2027-02-10' },
      },
    });
  });

  test('totals its loads and lists the unloading cities in the order of the stops', () => {
    const loads = [buildRoute('campinas', 'curitiba'), buildRoute('santos', 'londrina')].map((subject) =>
      buildManifestLoad(subject),
    );
    const subject = buildManifestSubject({ loads });
    subject.trip.stops = ['Santos', 'Londrina, PR', 'CD Curitiba'].map((place) => buildStop(place, 100));

    const { listElements, getElement } = buildDocument(subject);

    expect(listElements('xMunDescarga')).toEqual(['Londrina', 'Curitiba']);
    expect(getElement('tot')).toEqual({ qCTe: '2', vCarga: '200000.00', cUnid: '01', qCarga: '12400.0000' });
  });
});
