import { adminFirestore } from '../../dev/admin';
import {
  buildAesPkcs12File,
  buildPkcs12File,
  CERTIFICATE_PASSWORD,
  createCompanyIdentity,
  createRootIdentity,
} from '../fixtures/certificates';
import { ADDRESSES } from '../fixtures/fiscalSubjects';
import { callFunctionAs } from '../support/callFunctionAs';
import { TestCompany } from '../support/testCompany';

const root = createRootIdentity();

function buildUpload(options?: Parameters<typeof createCompanyIdentity>[1]) {
  const file = buildPkcs12File(createCompanyIdentity(root, options), root);
  return { fileBase64: file.toString('base64'), password: CERTIFICATE_PASSWORD };
}

const validUpload = buildUpload();

describe('saveFiscalSettings', () => {
  test('normalizes its fields and keeps those of an earlier save', async () => {
    const company = await TestCompany.create();
    await callFunctionAs(company.manager, 'saveFiscalSettings', { stateRegistration: '110.042.490.114' });
    await callFunctionAs(company.manager, 'saveFiscalSettings', { cbsPct: 10.4 });

    expect(await company.read('fiscalSettings', company.id)).toMatchObject({
      stateRegistration: '110042490114',
      cbsPct: 10.4,
      environment: 'test',
    });
  });

  test("ignores a certificate and another company's id in the request", async () => {
    const [company, otherCompany] = await Promise.all([TestCompany.create(), TestCompany.create()]);
    const certificate = {
      holderName: 'Typed',
      taxId: '11222333000181',
      expiresAt: '2099-01-01T00:00:00.000Z',
    };

    await callFunctionAs(company.manager, 'saveFiscalSettings', { certificate, companyId: otherCompany.id });

    expect(await company.list('fiscalSettings')).toMatchObject([{ certificate: null }]);
    expect(await otherCompany.list('fiscalSettings')).toEqual([]);
  });

  test.each([
    [{ transportSeries: 890 }, 'sefaz.invalidSeries'],
    [{ icmsInterstatePct: 12.345 }, 'common.tooManyDecimals'],
    [{ insurerTaxId: '11222333000100' }, 'sefaz.invalidCnpj'],
    [{ address: { ...ADDRESSES.campinas, state: 'PR' } }, 'common.invalidValue'],
  ])('refuses %j', async (changes, code) => {
    const { manager } = await TestCompany.create();
    await expect(callFunctionAs(manager, 'saveFiscalSettings', changes)).rejects.toMatchObject({ code });
  });
});

describe('uploadFiscalCertificate', () => {
  test('publishes the holder and expiry date', async () => {
    const company = await TestCompany.create();
    await callFunctionAs(company.manager, 'uploadFiscalCertificate', validUpload);

    const { certificate } = await company.read('fiscalSettings', company.id);

    expect(certificate).toMatchObject({ holderName: 'SERRA AZUL CARGAS LTDA', taxId: '11222333000181' });
    expect((Date.parse(String(certificate?.expiresAt)) - Date.now()) / 86_400_000).toBeCloseTo(365, 1);
  });

  test('opens an AES file whose password has accents', async () => {
    const company = await TestCompany.create();
    const password = 'caminhão';
    const fileBase64 = buildAesPkcs12File(createCompanyIdentity(root), password).toString('base64');

    await callFunctionAs(company.manager, 'uploadFiscalCertificate', { fileBase64, password });

    expect((await company.read('fiscalSettings', company.id)).certificate?.taxId).toBe('11222333000181');
  });

  test('stores only ciphertext', async () => {
    const company = await TestCompany.create();
    await callFunctionAs(company.manager, 'uploadFiscalCertificate', validUpload);

    const stored = (await adminFirestore.collection('fiscalCertificates').doc(company.id).get()).data() ?? {};

    expect(Object.keys(stored).sort()).toEqual(['authTag', 'ciphertext', 'companyId', 'nonce']);
    expect(stored.ciphertext.includes('PRIVATE KEY')).toBe(false);
  });

  test("accepts the certificate of the company's other establishment", async () => {
    const company = await TestCompany.create({ taxId: '11222333000262' });
    await callFunctionAs(company.manager, 'uploadFiscalCertificate', validUpload);
    expect((await company.read('fiscalSettings', company.id)).certificate?.taxId).toBe('11222333000181');
  });

  test.each([
    ['wrongCertificatePassword', { ...validUpload, password: 'wrong' }],
    ['invalidCertificate', { ...validUpload, fileBase64: btoa('not a certificate') }],
    ['certificateExpired', buildUpload({ validDayCount: -1 })],
    ['certificateOfAnotherCompany', buildUpload({ taxId: '12345678000195' })],
    ['certificateWithoutCnpj', buildUpload({ taxId: null })],
  ])('refuses with %s and stores nothing', async (name, upload) => {
    const company = await TestCompany.create();
    await expect(callFunctionAs(company.manager, 'uploadFiscalCertificate', upload)).rejects.toMatchObject({
      code: `sefaz.${name}`,
    });
    expect(await company.list('fiscalSettings')).toEqual([]);
  });
});

test('testFiscalConnection asks for the certificate and address first', async () => {
  const { manager } = await TestCompany.create();
  await expect(callFunctionAs(manager, 'testFiscalConnection', {})).rejects.toMatchObject({
    code: 'sefaz.notTestable',
  });
});

test.each(['saveFiscalSettings', 'uploadFiscalCertificate', 'testFiscalConnection'] as const)(
  '%s refuses a dispatcher',
  async (name) => {
    const dispatcher = await (await TestCompany.create()).addUser('dispatcher');
    await expect(callFunctionAs(dispatcher, name, validUpload)).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  },
);
