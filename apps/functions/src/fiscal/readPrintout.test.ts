import { attachFakeProtocol } from '../../../../test/fakes/fakeFiscalXml';
import { createCompanyIdentity, createRootIdentity } from '../../../../test/fixtures/certificates';
import {
  buildManifestSubject,
  buildTransportSubject,
  COMPLETE_SETTINGS,
  RECIPIENT,
} from '../../../../test/fixtures/fiscalSubjects';
import { buildSignedDocument } from '../gateways/fiscal/documents/buildSignedDocument';
import { readPrintout } from './readPrintout';

const TRANSPORT_XML = `<cteProc xmlns="http://www.portalfiscal.inf.br/cte"><CTe><infCte Id="CTe35270111222333000181570010000000011102030407">
  <ide><nCT>1</nCT><tpAmb>2</tpAmb><xMunIni>Campinas</xMunIni><UFIni>SP</UFIni><toma3><toma>3</toma></toma3></ide>
  <rem><CNPJ>11222333000181</CNPJ><xNome>Silva &amp; Filhos</xNome></rem>
  <dest><CPF>01234567890</CPF><xNome>Ana Lima</xNome><enderDest><xLgr>Rua XV</xLgr><nro>10</nro><xBairro>Centro</xBairro><CEP>01001000</CEP></enderDest></dest>
  <vPrest><vTPrest>3070.00</vTPrest></vPrest>
  <imp>
    <ICMS><ICMSOutraUF><CST>90</CST><vBCOutraUF>3070.00</vBCOutraUF><pICMSOutraUF>12.00</pICMSOutraUF><vICMSOutraUF>368.40</vICMSOutraUF></ICMSOutraUF></ICMS>
    <IBSCBS><gIBSCBS><vBC>2701.60</vBC><gIBSUF><pIBSUF>0.05</pIBSUF><vIBSUF>1.35</vIBSUF></gIBSUF><gCBS><pCBS>10.40</pCBS><vCBS>280.97</vCBS></gCBS></gIBSCBS></IBSCBS>
    <vTotDFe>3353.67</vTotDFe>
  </imp>
</infCte></CTe><protCTe><infProt><nProt>135270000000001</nProt></infProt></protCTe></cteProc>`;

const printout = readPrintout({ kind: 'transport', status: 'authorized' }, TRANSPORT_XML);

test('the header has the key, protocol and environment of the XML', () => {
  expect(printout).toMatchObject({
    accessKey: '35270111222333000181570010000000011102030407',
    protocol: '135270000000001',
    origin: 'SP - Campinas',
    isTest: true,
    isCancelled: false,
  });
});

test('toma3 takes the payer from the party that it refers to, with leading zeros', () => {
  expect(printout.payer).toMatchObject({
    name: 'Ana Lima',
    taxId: '01234567890',
    address: 'Rua XV, 10, Centro',
    postalCode: '01001000',
  });
});

test('entities are decoded', () => {
  expect(printout.sender.name).toBe('Silva & Filhos');
});

test('taxes are read from whichever groups the XML has', () => {
  expect(printout).toMatchObject({
    icms: { situation: '90', base: '3070.00', rate: '12.00', amount: '368.40' },
    reformTaxes: { base: '2701.60', stateIbs: { amount: '1.35' }, cbs: { rate: '10.40', amount: '280.97' } },
    documentTotal: '3353.67',
  });
});

test('XML without an authorization is an error', () => {
  expect(() => readPrintout({ kind: 'transport', status: 'pending' }, '<CTe/>')).toThrow('no infCte');
});

describe('a document from the production gateway', () => {
  const credentials = { ...createCompanyIdentity(createRootIdentity()), chainPem: '' };

  function signAndRead(subject, settings = COMPLETE_SETTINGS) {
    const issuedAt = new Date('2027-01-11T12:00:00Z');
    const identity = { environment: 'production', issuedAt, series: 1, number: 7, randomCode: '10203040' };
    const signed = buildSignedDocument(subject, { ...identity, settings }, credentials);
    const xml = attachFakeProtocol(subject.kind, signed.xml, {
      ...signed,
      protocol: '1',
      authorizedAt: issuedAt,
    });
    return { ...signed, values: readPrintout({ kind: subject.kind, status: 'authorized' }, xml) };
  }

  test('a CT-e prints its key, recipient, invoices and billed total', () => {
    const subject = buildTransportSubject();

    const { accessKey, totalCents, values } = signAndRead(subject);

    expect(values).toMatchObject({
      accessKey,
      number: '7',
      qrCodeUrl: expect.stringContaining(`chCTe=${accessKey}&tpAmb=1`),
      recipient: { taxId: RECIPIENT.taxId },
      invoiceKeys: subject.load.invoiceKeys,
      documentTotal: (totalCents / 100).toFixed(2),
    });
  });

  test('a Simples Nacional CT-e prints the IBS and CBS of the DAS', () => {
    const { values } = signAndRead(buildTransportSubject(), { ...COMPLETE_SETTINGS, taxRegime: 'simples' });

    expect(values).toMatchObject({
      reformTaxes: null,
      simplesTaxes: { ibs: { rate: '0.0152', amount: '0.47' }, cbs: { rate: '1.3785', amount: '42.32' } },
    });
  });

  test('an MDF-e prints its key, vehicle, driver and CT-e', () => {
    const subject = buildManifestSubject();

    const { accessKey, values } = signAndRead(subject);

    expect(values).toMatchObject({
      accessKey,
      vehicles: [{ plate: subject.vehicle.plate, rntrc: COMPLETE_SETTINGS.rntrc }],
      drivers: [{ taxId: subject.driver.taxId }],
      documents: subject.loads.map(({ transportDocument }) => ({ accessKey: transportDocument.accessKey })),
    });
  });
});
