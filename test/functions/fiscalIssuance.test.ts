import { randomUUID } from 'node:crypto';

import { DomainError } from '@eixo/domain';

import { adminFirestore } from '../../dev/admin';
import { createFakeFiscalGateway } from '../fakes/fakeFiscalGateway';
import { callFunctionAs } from '../support/callFunctionAs';
import {
  addIssuableLoad,
  addManifestableTrip,
  buildIssueRequest,
  CANCELLATION_REASON,
  setFiscalReply,
} from '../support/fiscalScenario';
import { buildInvoiceKey, TestCompany } from '../support/testCompany';

let company: TestCompany;

beforeEach(async () => {
  company = await TestCompany.create();
});

function callIssue(request: object, gatewayOverrides = {}) {
  const fiscalGateway = { ...createFakeFiscalGateway(adminFirestore), ...gatewayOverrides };
  return callFunctionAs(company.manager, 'issueTaxDocument', request, { fiscalGateway });
}

async function issueTransport(load, gatewayOverrides = {}) {
  return (await callIssue(buildIssueRequest('transport', load), gatewayOverrides)).document;
}

function cancelDocument({ id }) {
  return callFunctionAs(company.manager, 'cancelTaxDocument', {
    documentId: id,
    reason: CANCELLATION_REASON,
  });
}

function overrideNumbering(numbering: object) {
  return {
    getNumbering: async () => ({ environment: 'production', series: 1, firstNumber: 1, ...numbering }),
  };
}

describe('issuance', () => {
  test('an authorization is stored, shown on the load and billed', async () => {
    const load = await addIssuableLoad(company);

    const document = await issueTransport(load);

    expect(document).toMatchObject({ status: 'authorized', number: 1, protocol: expect.any(String) });
    expect((await company.read('taxDocumentContents', document.id)).xml).toContain(document.protocol);
    expect((await company.read('loads', load.id)).taxDocument).toEqual({
      id: document.id,
      status: 'authorized',
    });
    expect(await company.list('financeEntries')).toMatchObject([{ loadId: load.id, amountCents: 307_000 }]);
  });

  test('a load without a charge is authorized and stays unbilled', async () => {
    const customer = await company.add('customers');

    const document = await issueTransport(await company.add('loads', { customerId: customer.id }));

    expect(document.status).toBe('authorized');
    expect(await company.list('financeEntries')).toEqual([]);
  });

  test('the server refuses a 43-digit key and stores nothing', async () => {
    const load = await addIssuableLoad(company, { invoiceKeys: [buildInvoiceKey(1).slice(1)] });

    await expect(issueTransport(load)).rejects.toMatchObject({
      code: 'fiscal.invoiceKeyLength',
      params: { length: 43 },
    });
    expect(await company.list('taxDocuments')).toEqual([]);
  });

  test('missing fields are returned without taking a number', async () => {
    const load = await addIssuableLoad(company);
    const missingFields = [{ collection: 'loads', id: load.id, field: 'sender', recordName: 'L-0900' }];

    const result = await callIssue(buildIssueRequest('transport', load), {
      findMissingFields: async () => missingFields,
    });

    expect(result).toEqual({ document: null, missingFields });
    expect(await company.list('counters')).toEqual([]);
  });

  test('the number and request are stored before they are sent', async () => {
    const sendDocument = jest.fn(async ({ xml }) => {
      expect(await company.list('taxDocuments')).toMatchObject([{ status: 'pending', number: 1 }]);
      expect(await company.list('taxDocumentContents')).toMatchObject([{ xml }]);
      return { status: 'unavailable', reason: 'service down' };
    });

    await issueTransport(await addIssuableLoad(company), { sendDocument });

    expect(sendDocument).toHaveBeenCalledTimes(1);
  });

  test('a hanging authority leaves the document pending well within the request timeout', async () => {
    const load = await addIssuableLoad(company);
    await setFiscalReply(company, 'hang');
    const startedAt = Date.now();

    const document = await issueTransport(load);

    expect(document.status).toBe('pending');
    expect(Date.now() - startedAt).toBeLessThan(15_000);
  });

  test('a retry recovers a lost reply by query, without sending again', async () => {
    const load = await addIssuableLoad(company);
    await setFiscalReply(company, 'loseReply');
    const pendingDocument = await issueTransport(load);
    const sendDocument = jest.fn();

    const document = await issueTransport(load, { sendDocument });

    expect(pendingDocument.status).toBe('pending');
    expect(document).toMatchObject({ id: pendingDocument.id, status: 'authorized' });
    expect(sendDocument).not.toHaveBeenCalled();
  });

  test('a retry of a request that never arrived sends the same bytes', async () => {
    const load = await addIssuableLoad(company);
    const sendDocument = jest.fn(async () => ({ status: 'unavailable', reason: 'service down' }));

    await issueTransport(load, { sendDocument });
    await issueTransport(load, { sendDocument });

    expect(sendDocument).toHaveBeenCalledTimes(2);
    expect(sendDocument.mock.calls[1]).toEqual(sendDocument.mock.calls[0]);
  });

  test('a late rejection does not undo the authorization that a retry recorded', async () => {
    const load = await addIssuableLoad(company);

    const document = await issueTransport(load, {
      sendDocument: async () => {
        await issueTransport(load);
        return { status: 'rejected', reason: 'late reply' };
      },
    });

    expect(document).toMatchObject({ status: 'authorized', reason: null });
  });

  test('a replayed request does not issue again after a cancellation', async () => {
    const request = buildIssueRequest('transport', await addIssuableLoad(company));
    await cancelDocument((await callIssue(request)).document);

    await callIssue(request);

    expect(await company.list('taxDocuments')).toMatchObject([{ status: 'cancelled' }]);
  });
});

describe('numbering', () => {
  test('concurrent requests for one load make one document and one receivable', async () => {
    const load = await addIssuableLoad(company);

    await Promise.all([issueTransport(load), issueTransport(load), issueTransport(load)]);

    expect(await company.list('taxDocuments')).toMatchObject([{ number: 1, status: 'authorized' }]);
    expect(await company.list('financeEntries')).toHaveLength(1);
  });

  test('concurrent requests for several loads take consecutive numbers', async () => {
    const loads = await Promise.all([1, 2, 3, 4].map(() => addIssuableLoad(company)));

    const documents = await Promise.all(loads.map((load) => issueTransport(load)));

    expect(documents.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4]);
  });

  test('a failure to sign takes no number', async () => {
    const load = await addIssuableLoad(company);
    const prepareDocument = () => Promise.reject(new DomainError('sefaz.certificateExpired'));
    await expect(issueTransport(load, { prepareDocument })).rejects.toThrow('certificateExpired');

    expect((await issueTransport(load)).number).toBe(1);
  });

  test('a corrected rejected document reuses its number', async () => {
    const load = await addIssuableLoad(company);
    await setFiscalReply(company, 'reject');
    const rejectedDocument = await issueTransport(load);
    await setFiscalReply(company, 'authorize');
    await issueTransport(await addIssuableLoad(company));

    const document = await issueTransport(load);

    expect(rejectedDocument).toMatchObject({ status: 'rejected', reason: 'invalid taxId', number: 1 });
    expect(document).toMatchObject({
      id: rejectedDocument.id,
      status: 'authorized',
      reason: null,
      number: 1,
    });
  });

  test('a number that the authority already holds is kept until the first number is raised', async () => {
    await issueTransport(await addIssuableLoad(company));
    await adminFirestore.collection('counters').doc(`${company.id}_transport_production_1`).delete();
    const load = await addIssuableLoad(company);

    const rejectedDocument = await issueTransport(load);
    const document = await issueTransport(load, overrideNumbering({ firstNumber: 50 }));

    expect(rejectedDocument).toMatchObject({ status: 'rejected', number: 1 });
    expect(document).toMatchObject({ status: 'authorized', number: 50 });
  });

  test('each kind, environment and series has its own sequence', async () => {
    const { trip, load } = await addManifestableTrip(company);
    const sendDocument = async () => ({ status: 'unavailable', reason: 'service down' });

    await issueTransport(load);
    await callIssue(buildIssueRequest('manifest', trip));
    for (const numbering of [{ environment: 'test' }, { series: 2 }])
      await issueTransport(await addIssuableLoad(company), { ...overrideNumbering(numbering), sendDocument });

    expect((await company.list('taxDocuments')).map(({ number }) => number)).toEqual([1, 1, 1, 1]);
  });

  test('a document after a cancellation takes the next number and a new receivable', async () => {
    const load = await addIssuableLoad(company);
    await cancelDocument(await issueTransport(load));

    const document = await issueTransport(load);

    expect(document).toMatchObject({ status: 'authorized', number: 2 });
    expect((await company.list('financeEntries')).map(({ status }) => status).sort()).toEqual([
      'cancelled',
      'open',
    ]);
  });
});

describe('access', () => {
  async function listRequests() {
    const { trip, load } = await addManifestableTrip(company);
    const transportId = (await issueTransport(load)).id;
    const manifestId = (await callIssue(buildIssueRequest('manifest', trip))).document.id;
    const listDocumentRequests = (kind, subject, documentId) => [
      ['issueTaxDocument', buildIssueRequest(kind, subject)],
      ['cancelTaxDocument', { documentId, reason: CANCELLATION_REASON }],
      ['getTaxDocumentPrintout', { documentId }],
    ];
    return {
      transport: [
        ...listDocumentRequests('transport', load, transportId),
        ['billLoad', { loadId: load.id, receivableId: randomUUID() }],
      ],
      manifest: [
        ...listDocumentRequests('manifest', trip, manifestId),
        ['closeManifest', { documentId: manifestId }],
      ],
    };
  }

  async function expectRefusals(caller, requests, code: string) {
    for (const [name, request] of requests)
      await expect(callFunctionAs(caller, name, request)).rejects.toMatchObject({ code });
  }

  test('a dispatcher cannot act on a transport document or bill a load', async () => {
    const { transport } = await listRequests();

    await expectRefusals(await company.addUser('dispatcher'), transport, 'common.permissionDenied');
  });

  test.each(['checker', 'fleet'] as const)('the %s role cannot act on any document', async (role) => {
    const { transport, manifest } = await listRequests();

    await expectRefusals(await company.addUser(role), [...transport, ...manifest], 'common.permissionDenied');
  });

  test('another company’s manager finds no record', async () => {
    const { transport, manifest } = await listRequests();

    await expectRefusals(
      (await TestCompany.create()).manager,
      [...transport, ...manifest],
      'common.notFound',
    );
  });
});
