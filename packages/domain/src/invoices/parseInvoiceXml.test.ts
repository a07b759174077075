import fc from 'fast-check';

import { buildInvoiceKey } from '../../../../dev/seed/recordBuilders';
import { buildInvoiceXml, INVOICE_ISSUER } from '../../../../test/fixtures/invoiceXml';
import { CHUNK_LENGTH, parseInvoiceXml } from './parseInvoiceXml';
import { readInvoiceFile } from './readInvoiceFile';

function parseInvoice(overrides: object) {
  return parseInvoiceXml(buildInvoiceXml(1, overrides)).invoices[0];
}

function readBytes(bytes: Uint8Array, onProgress?: (fraction: number) => Promise<void>) {
  return readInvoiceFile(
    { fileName: 'nota.xml', byteCount: bytes.length, readBytes: async () => bytes },
    onProgress,
  );
}

describe('parseInvoiceXml', () => {
  test('reads the key, figures, parties and most valuable item', () => {
    expect(parseInvoiceXml(buildInvoiceXml(4821))).toMatchObject({
      errors: [],
      invoices: [
        {
          accessKey: buildInvoiceKey(4821),
          number: 4821,
          valueCents: 125_050,
          weightKg: 36.5,
          volumeCount: 6,
          productName: 'Mesa de escritório',
          productCode: '94033000',
          freightPayer: 'sender',
          issuer: { taxId: '12345678000195', address: { cityCode: '3509502', postalCode: '13010000' } },
          recipient: { name: 'Lojas Paraná S.A.', stateRegistration: '1234567850', address: { state: 'PR' } },
        },
      ],
    });
  });

  test('sums several volume groups without a binary rounding error', () => {
    const vol = [
      { qVol: '1', pesoB: '0.100' },
      { qVol: '2', pesoB: '0.200' },
    ];
    expect(parseInvoice({ transp: { vol } })).toMatchObject({ volumeCount: 3, weightKg: 0.3 });
  });

  test.each([{ qVol: '6' }, { qVol: '6', pesoB: '0.000' }])('leaves the weight of %j empty', (vol) => {
    expect(parseInvoice({ transp: { vol } })).toMatchObject({ volumeCount: 6, weightKg: null });
  });

  test('refuses a weight with a decimal comma, naming the field and value', () => {
    expect(parseInvoiceXml(buildInvoiceXml(7, { transp: { vol: { pesoB: '1.250,5' } } })).errors).toEqual([
      { code: 'invoices.invalidNumber', params: { number: 7, field: 'pesoB', value: '1.250,5' } },
    ]);
  });

  test('decodes escaped characters once', () => {
    const xml = buildInvoiceXml(1).replace(INVOICE_ISSUER.xNome, 'P&#227;o &amp; Cia &amp;lt;');
    expect(parseInvoiceXml(xml).invoices[0]?.issuer.name).toBe('Pão & Cia &lt;');
  });

  test('reads text across CDATA sections, comments and lines', () => {
    const xml = buildInvoiceXml(1).replace(
      INVOICE_ISSUER.xNome,
      '\n<![CDATA[A &amp; <B>]]><!-- c -->\r\n Ltda ',
    );
    expect(parseInvoiceXml(xml).invoices[0]?.issuer.name).toBe('A &amp; <B> Ltda');
  });

  test('reads the same invoice wherever a chunk ends', () => {
    const xml = buildInvoiceXml(1)
      .replace(INVOICE_ISSUER.xNome, 'P&#227;o <![CDATA[<&>]]><!-- <b> -->')
      .replace('<total>', '<extra note="a > b"/><total>');
    const expected = parseInvoiceXml(xml);
    expect(expected.invoices).toHaveLength(1);
    for (let index = 0; index <= xml.length; index++)
      expect(parseInvoiceXml(`${'<batch>'.padEnd(CHUNK_LENGTH - index)}${xml}</batch>`)).toEqual(expected);
  });

  test('ignores namespace prefixes', () => {
    const xml = buildInvoiceXml(1);
    expect(parseInvoiceXml(xml.replace(/<(\/?)/g, '<$1ns2:'))).toEqual(parseInvoiceXml(xml));
  });

  test('keeps the other invoices of a batch that holds a consumer receipt', () => {
    const receipt = buildInvoiceXml(2, { ide: { mod: '65' } });
    expect(
      parseInvoiceXml(`<enviNFe>${buildInvoiceXml(1)}${receipt}${buildInvoiceXml(3)}</enviNFe>`),
    ).toMatchObject({
      invoices: [{ number: 1 }, { number: 3 }],
      errors: [{ code: 'invoices.consumerReceipt' }],
    });
  });

  test('refuses an invoice whose protocol says that it is cancelled', () => {
    const protocol = `<chNFe>${buildInvoiceKey(1)}</chNFe><cStat>101</cStat><xMotivo>Cancelada</xMotivo>`;
    const xml = `<nfeProc>${buildInvoiceXml(1)}<protNFe><infProt>${protocol}</infProt></protNFe></nfeProc>`;
    expect(parseInvoiceXml(xml).errors).toEqual([
      { code: 'invoices.notAuthorized', params: { number: 1, reason: 'Cancelada' } },
    ]);
  });

  test.each([
    ['transportDocument', '<CTe><infCte><infDoc><infNFe><chave>1</chave></infNFe></infDoc></infCte></CTe>'],
    ['manifest', '<MDFe><infMDFe><ide/></infMDFe></MDFe>'],
    [
      'event',
      '<procEventoNFe><evento><infEvento><tpEvento>110111</tpEvento></infEvento></evento></procEventoNFe>',
    ],
    ['summary', '<resNFe><chNFe>1</chNFe></resNFe>'],
    ['notAnInvoice', '<html><body>Hello</body></html>'],
    ['notXml', '%PDF-1.7'],
    ['malformed', buildInvoiceXml(1).replace('</emit>', '</dest>')],
    ['malformed', `${buildInvoiceXml(1)}trailing text`],
    ['malformed', `<batch>${buildInvoiceXml(1)}`],
    ['emptyFile', ' \n'],
    ['invalidKey', buildInvoiceXml(1, { '@Id': 'NFe123' })],
    ['doctype', `<!DOCTYPE NFe [<!ENTITY name "expanded">]>${buildInvoiceXml(1)}`],
  ])('refuses with %s', (name, xml) => {
    expect(parseInvoiceXml(xml)).toEqual({
      invoices: [],
      errors: [{ code: `invoices.${name}`, params: {} }],
    });
  });

  test('refuses a file that is truncated at any index', () => {
    const xml = buildInvoiceXml(1);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: xml.length - 1 }), (length) => {
        expect(parseInvoiceXml(xml.slice(0, length))).toMatchObject({
          invoices: [],
          errors: [{ code: 'invoices.malformed' }],
        });
      }),
      { seed: 1, numRuns: 500, examples: [[xml.length - 1]] },
    );
  });
});

describe('readInvoiceFile', () => {
  test.each([
    ['ISO-8859-1', '', 'latin1'],
    ['UTF-8', '\ufeff', 'utf8'],
    ['UTF-16', '\ufeff', 'utf16le'],
  ] as const)('decodes %s', async (label, byteOrderMark, encoding) => {
    const text = `${byteOrderMark}<?xml version="1.0" encoding="${label}"?>${buildInvoiceXml(1)}`;
    const { invoices } = await readBytes(Buffer.from(text, encoding));
    expect(invoices[0]?.recipient.address.cityName).toBe('São José dos Pinhais');
  });

  test('refuses Latin-1 bytes that claim to be UTF-8', async () => {
    const { errors } = await readBytes(Buffer.from(buildInvoiceXml(1), 'latin1'));
    expect(errors).toMatchObject([{ code: 'invoices.wrongEncoding' }]);
  });

  test('reports its progress through a batch at least every 20 invoices', async () => {
    const xmls = Array.from({ length: 200 }, (_, index) => buildInvoiceXml(index + 1));
    const fractions: number[] = [];
    const { invoices } = await readBytes(
      Buffer.from(`<enviNFe>${xmls.join('')}</enviNFe>`),
      async (fraction) => {
        fractions.push(fraction);
      },
    );
    const increments = [...fractions, 1].slice(1).map((fraction, index) => fraction - fractions[index]);

    expect(invoices).toHaveLength(200);
    expect(fractions[0]).toBe(0);
    expect(increments.filter((increment) => increment <= 0 || increment > 0.1)).toEqual([]);
  });

  test('reads a file of exactly 5 MB', async () => {
    const bytes = Buffer.alloc(5_000_000, ' ');
    bytes.write(buildInvoiceXml(1));
    expect((await readBytes(bytes)).invoices).toHaveLength(1);
  });

  test('refuses an oversized file without reading it', async () => {
    const file = { fileName: 'big.xml', byteCount: 5_000_001, readBytes: jest.fn() };
    expect((await readInvoiceFile(file)).errors).toMatchObject([{ code: 'invoices.tooLarge' }]);
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
