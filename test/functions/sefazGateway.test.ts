import {
  createSefazGateway,
  type SefazGatewayOptions,
} from '../../apps/functions/src/gateways/fiscal/createSefazGateway';
import type {
  AuthorizedDocument,
  AuthorizedReply,
  FiscalGateway,
  IssuedDocument,
} from '../../apps/functions/src/gateways/fiscal/FiscalGateway';
import { adminFirestore } from '../../dev/admin';
import { createDevDependencies } from '../../dev/functions/src/createDevDependencies';
import { SefazServer } from '../fakes/sefaz/SefazServer';
import {
  buildPkcs12File,
  CERTIFICATE_PASSWORD,
  createCompanyIdentity,
  createRootIdentity,
  createServerIdentity,
} from '../fixtures/certificates';
import {
  buildManifestSubject,
  buildTransportSubject,
  COMPLETE_SETTINGS,
  RECIPIENT,
  SENDER,
} from '../fixtures/fiscalSubjects';
import { callFunctionAs } from '../support/callFunctionAs';
import { TestCompany } from '../support/testCompany';

const REASON = 'Erro no valor do frete & pedágio';
const root = createRootIdentity();
const serverIdentity = createServerIdentity(root);

let company: TestCompany;
let server: SefazServer;
let serverUrl: string;
let gateway: FiscalGateway;

function createGateway(overrides: Partial<SefazGatewayOptions> = {}): FiscalGateway {
  return createSefazGateway({
    ...createDevDependencies(),
    getTrustedRoots: () => root.certificatePem,
    getServiceUrl: () => serverUrl,
    ...overrides,
  });
}

async function createSetUpCompany(certificateIssuer = root): Promise<TestCompany> {
  const newCompany = await TestCompany.create();
  const fileBase64 = buildPkcs12File(createCompanyIdentity(certificateIssuer), certificateIssuer).toString(
    'base64',
  );
  await callFunctionAs(newCompany.manager, 'saveFiscalSettings', {
    ...COMPLETE_SETTINGS,
    manifestFirstNumber: 41,
  });
  await callFunctionAs(newCompany.manager, 'uploadFiscalCertificate', {
    fileBase64,
    password: CERTIFICATE_PASSWORD,
  });
  return newCompany;
}

async function prepareDocument(kind: IssuedDocument['kind'] = 'transport'): Promise<IssuedDocument> {
  const subject = (kind === 'transport' ? buildTransportSubject : buildManifestSubject)({}, company.id);
  const identity = { environment: 'test', series: 1, number: 1, issuedAt: new Date() } as const;
  return {
    companyId: company.id,
    kind,
    environment: 'test',
    ...(await gateway.prepareDocument(subject, identity)),
  };
}

async function authorizeDocument(kind?: IssuedDocument['kind']): Promise<AuthorizedDocument> {
  const document = await prepareDocument(kind);
  const { protocol, xml } = (await gateway.sendDocument(document)) as AuthorizedReply;
  return { ...document, protocol, xml };
}

beforeAll(async () => {
  company = await createSetUpCompany();
});

beforeEach(async () => {
  server = new SefazServer(root, serverIdentity);
  serverUrl = await server.start();
  gateway = createGateway();
});

afterEach(() => server.stop());

describe.each(['transport', 'manifest'] as const)('a %s document', (kind) => {
  test('100: is authorized, with its signed bytes and the protocol unchanged', async () => {
    const document = await prepareDocument(kind);

    const reply = (await gateway.sendDocument(document)) as AuthorizedReply;

    expect(reply).toMatchObject({
      status: 'authorized',
      protocol: '135270000000001',
      authorizedAt: new Date('2027-01-11T12:30:00Z'),
    });
    expect(reply.xml).toContain(document.xml + server.documents.get(document.accessKey)?.protocolXml);
  });

  test('135 and 101: is cancelled, and a query then says so', async () => {
    const document = await authorizeDocument(kind);
    expect(await gateway.cancelDocument(document, REASON)).toMatchObject({ status: 'cancelled' });
    expect(await gateway.queryDocument(document)).toMatchObject({ status: 'cancelled' });
  });

  test('135: its event XML holds the signed event unchanged, and the receipt', async () => {
    const { eventXml } = await gateway.cancelDocument(await authorizeDocument(kind), REASON);

    expect(eventXml).toContain(`${server.requests.at(-1).xml}<retEvento`);
    expect(eventXml).toContain('<nProt>135279000000001</nProt>');
  });

  test('101: a query gives the same event XML, and not that of another event', async () => {
    const document = await authorizeDocument(kind);
    const registration = await gateway.cancelDocument(document, REASON);
    const { eventXmls } = server.documents.get(document.accessKey);
    eventXmls.unshift(eventXmls[0].replaceAll('110111', '310610'));

    expect(await gateway.queryDocument(document)).toEqual(registration);
  });

  test('217: is not found before it is sent', async () => {
    expect(await gateway.queryDocument(await prepareDocument(kind))).toEqual({ status: 'notFound' });
  });

  test('297: is rejected when it changed after signing', async () => {
    const document = await prepareDocument(kind);
    expect(await gateway.sendDocument({ ...document, xml: document.xml.replace('3070.00', '3.00') })).toEqual(
      {
        status: 'rejected',
        reason: '297: Rejeição: Assinatura difere do calculado',
      },
    );
  });
});

describe('sending', () => {
  test.each(['108', '109', 'soapFault'] as const)('%s: leaves the result open', async (scriptedReply) => {
    server.scriptedReplies.push(scriptedReply);
    expect(await gateway.sendDocument(await prepareDocument())).toMatchObject({ status: 'unavailable' });
  });

  test('204: a repeated request gets the first authorization, by a query', async () => {
    const document = await prepareDocument();
    const firstReply = await gateway.sendDocument(document);

    expect(await gateway.sendDocument(document)).toEqual(firstReply);
    expect(server.requests.map(({ service }) => service)).toEqual(['reception', 'reception', 'query']);
  });

  test('539: a number that has another key is rejected and not sent again', async () => {
    await authorizeDocument();

    const reply = await gateway.sendDocument(await prepareDocument());

    expect(reply).toEqual({ status: 'rejected', reason: expect.stringMatching(/^539: /) });
    expect(server.requests).toHaveLength(2);
  });

  test('678: asks for an hour without requests', async () => {
    server.scriptedReplies.push('678');
    expect(await gateway.queryDocument(await prepareDocument())).toMatchObject({
      status: 'unavailable',
      retryAfterMs: 3_600_000,
    });
  });

  test.each(['lostReply', 'cutReply'] as const)('%s: is recovered by a query', async (scriptedReply) => {
    const document = await prepareDocument();
    server.scriptedReplies.push(scriptedReply);

    expect(await gateway.sendDocument(document)).toMatchObject({ status: 'unavailable' });
    expect(await gateway.queryDocument(document)).toMatchObject({ status: 'authorized' });
  });

  test('a silent authority times out', async () => {
    server.scriptedReplies.push('silence');
    const reply = await createGateway({ timeoutMs: 500 }).sendDocument(await prepareDocument());
    expect(reply).toMatchObject({ status: 'unavailable' });
  });

  test('100 without a protocol authorizes nothing', async () => {
    server.scriptedReplies.push('100');
    expect(await gateway.sendDocument(await prepareDocument())).toMatchObject({ status: 'unavailable' });
  });

  test('a protocol for other content with the same key authorizes nothing', async () => {
    const document = await prepareDocument();
    await gateway.sendDocument(document);
    const xml = document.xml.replace('<DigestValue>', '<DigestValue>A');
    expect(await gateway.queryDocument({ ...document, xml })).toMatchObject({ status: 'unavailable' });
  });
});

describe('events', () => {
  test('132: a manifest is closed in its unloading city, on the local date', async () => {
    const manifest = await authorizeDocument('manifest');

    expect(await gateway.closeManifest(manifest, new Date('2027-01-13T01:00:00Z'))).toMatchObject({
      status: 'closed',
    });
    expect(server.requests.at(-1)?.xml).toContain(
      '<dtEnc>2027-01-12</dtEnc><cUF>41</cUF><cMun>4106902</cMun>',
    );
    expect(await gateway.queryDocument(manifest)).toMatchObject({ status: 'closed' });
  });

  test('218: a repeated cancellation is done', async () => {
    const document = await authorizeDocument();
    const firstReply = await gateway.cancelDocument(document, REASON);
    expect(await gateway.cancelDocument(document, REASON)).toEqual(firstReply);
  });

  test('631: a repeated closing is done', async () => {
    const manifest = await authorizeDocument('manifest');
    const firstReply = await gateway.closeManifest(manifest, new Date());
    expect(await gateway.closeManifest(manifest, new Date())).toEqual(firstReply);
  });

  test('101: a query that lists no event still reports the cancellation', async () => {
    server.scriptedReplies.push('101');
    expect(await gateway.queryDocument(await prepareDocument())).toEqual({
      status: 'cancelled',
      eventXml: null,
    });
  });

  test('218: closing a cancelled manifest is rejected', async () => {
    const manifest = await authorizeDocument('manifest');
    await gateway.cancelDocument(manifest, REASON);
    expect(await gateway.closeManifest(manifest, new Date())).toMatchObject({ status: 'rejected' });
  });

  test("528: a refusal carries the authority's reason", async () => {
    const document = await authorizeDocument();
    server.scriptedReplies.push('528');
    expect(await gateway.cancelDocument(document, REASON)).toEqual({
      status: 'rejected',
      reason: expect.stringMatching(/^528: Rejeição: Vedado cancelamento/),
    });
  });
});

describe('the connection', () => {
  test('107: is available when both status services are', async () => {
    const result = await callFunctionAs(
      company.manager,
      'testFiscalConnection',
      {},
      { fiscalGateway: gateway },
    );
    expect([result, server.requests.length]).toEqual([{ status: 'available' }, 2]);
  });

  test('108: names the service that is down', async () => {
    server.scriptedReplies.push('108');
    expect(await gateway.checkService(company.id)).toEqual({
      status: 'unavailable',
      reason: expect.stringMatching(/^(CT|MDF)-e: 108: Serviço Paralisado Momentaneamente$/),
    });
  });

  test('sends nothing to a server whose root is not trusted', async () => {
    const reply = await createGateway({ getTrustedRoots: () => '' }).sendDocument(await prepareDocument());
    expect([reply, server.requests]).toEqual([
      { status: 'unavailable', reason: expect.stringMatching(/certificate/) },
      [],
    ]);
  });

  test('fails when the server does not trust the client certificate', async () => {
    const otherCompany = await createSetUpCompany(createRootIdentity('Other Root'));
    expect([await gateway.checkService(otherCompany.id), server.requests]).toMatchObject([
      { status: 'unavailable' },
      [],
    ]);
  });
});

describe('the set-up', () => {
  test('gives the numbering of each kind', async () => {
    expect(await gateway.getNumbering(company.id, 'manifest')).toEqual({
      environment: 'test',
      series: 1,
      firstNumber: 41,
    });
  });

  async function issueLoad(issuer: TestCompany) {
    const customer = await issuer.add('customers');
    const load = await issuer.add('loads', { customerId: customer.id, sender: SENDER, recipient: RECIPIENT });
    await issuer.add('loadCharges', { id: load.id });
    const request = { kind: 'transport', subjectId: load.id, documentId: `${load.id}-document` };
    return callFunctionAs(issuer.manager, 'issueTaxDocument', request, { fiscalGateway: gateway });
  }

  test('without it, issuing is refused and nothing is stored or sent', async () => {
    const otherCompany = await TestCompany.create();
    await expect(issueLoad(otherCompany)).rejects.toMatchObject({ code: 'sefaz.notSetUp' });
    expect([await otherCompany.list('taxDocuments'), server.requests]).toEqual([[], []]);
  });

  test('a Simples set-up that was stored without effective rates lists them as missing', async () => {
    const otherCompany = await TestCompany.create();
    const { simplesIbsPct, simplesCbsPct, simplesIcmsPct, ...storedFields } = COMPLETE_SETTINGS;
    await adminFirestore
      .collection('fiscalSettings')
      .doc(otherCompany.id)
      .set({ ...storedFields, companyId: otherCompany.id, taxRegime: 'simples' });

    expect(await issueLoad(otherCompany)).toMatchObject({
      document: null,
      missingFields: [{ field: 'simplesRates' }],
    });
  });

  test("in production, issuing bills the document's total", async () => {
    const otherCompany = await createSetUpCompany();
    await callFunctionAs(otherCompany.manager, 'saveFiscalSettings', { environment: 'production' });

    await issueLoad(otherCompany);

    expect(await otherCompany.list('taxDocuments')).toMatchObject([{ status: 'authorized', number: 1 }]);
    expect(await otherCompany.list('financeEntries')).toMatchObject([{ amountCents: 335_367 }]);
  });
});
