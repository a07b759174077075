import { MAX_QUERIES_PER_HOUR } from '../../apps/functions/src/fiscal/retryPolicy';
import { adminFirestore } from '../../dev/admin';
import { createDevDependencies } from '../../dev/functions/src/createDevDependencies';
import { retryTaxDocuments } from '../../apps/functions/src/fiscal';
import { createFakeFiscalGateway } from '../fakes/fakeFiscalGateway';
import { callFunctionAs } from '../support/callFunctionAs';
import {
  addIssuableLoad,
  addManifestableTrip,
  buildIssueRequest,
  CANCELLATION_REASON,
  setFiscalReply,
} from '../support/fiscalScenario';
import { TestCompany } from '../support/testCompany';

const UNAVAILABLE = { status: 'unavailable', reason: 'service down' };

let company: TestCompany;
let dependencies;
let now: Date;
// The schedule serves every company. Each test runs in an earlier year, so no other test's request is due.
let year = 2020;

beforeEach(async () => {
  company = await TestCompany.create();
  now = new Date(Date.UTC(year--, 0, 10));
  dependencies = { clock: { now: () => now }, fiscalGateway: createFakeFiscalGateway(adminFirestore) };
});

function callFunction(name, request: object, caller = company.manager) {
  return callFunctionAs(caller, name, request, dependencies);
}

async function issueDocument(kind, subject, caller?) {
  return (await callFunction('issueTaxDocument', buildIssueRequest(kind, subject), caller)).document;
}

function cancelDocument({ id }, reason = CANCELLATION_REASON) {
  return callFunction('cancelTaxDocument', { documentId: id, reason });
}

function deliverTrip({ id }) {
  return callFunction('runTripCommand', { action: 'deliver', tripId: id, refusedLoadIds: [] });
}

function runScheduleAfter(minuteCount: number) {
  now = new Date(now.getTime() + minuteCount * 60_000);
  return retryTaxDocuments({ ...createDevDependencies(), ...dependencies }).run({
    scheduleTime: now.toISOString(),
  });
}

function spyOnGateway(method: string) {
  return jest.spyOn(dependencies.fiscalGateway, method);
}

describe('cancellation', () => {
  test('it cancels the document and its unpaid receivable', async () => {
    const load = await addIssuableLoad(company);

    const document = await cancelDocument(await issueDocument('transport', load));

    expect(document).toMatchObject({ status: 'cancelled', cancellationReason: CANCELLATION_REASON });
    expect((await company.read('loads', load.id)).taxDocument.status).toBe('cancelled');
    expect(await company.list('financeEntries')).toMatchObject([{ status: 'cancelled' }]);
    expect((await company.read('loadCharges', load.id)).receivableId).toBeNull();
  });

  test.each(['reject', 'loseReply'] as const)(
    'it is refused after an issuance answered with %s',
    async (reply) => {
      await setFiscalReply(company, reply);
      const document = await issueDocument('transport', await addIssuableLoad(company));

      await expect(cancelDocument(document)).rejects.toMatchObject({ code: 'fiscal.notAuthorized' });
    },
  );

  test.each([
    ['fiscal.reasonTooShort', `${'a'.repeat(14)} 🚚`],
    ['fiscal.reasonTooLong', 'a'.repeat(256)],
  ])('a reason is refused with %s before the request is stored', async (code, reason) => {
    const document = await issueDocument('transport', await addIssuableLoad(company));

    await expect(cancelDocument(document, reason)).rejects.toMatchObject({ code });
    expect((await company.read('taxDocuments', document.id)).pendingEvent).toBeNull();
  });

  test('a rejected cancellation leaves the document authorized and billed', async () => {
    const document = await issueDocument('transport', await addIssuableLoad(company));
    await setFiscalReply(company, 'reject');

    await expect(cancelDocument(document)).rejects.toMatchObject({ params: { reason: 'invalid taxId' } });

    expect(await company.read('taxDocuments', document.id)).toMatchObject({
      status: 'authorized',
      pendingEvent: null,
    });
    expect(await company.list('financeEntries')).toMatchObject([{ status: 'open' }]);
  });

  test('a lost reply is recovered by query', async () => {
    const document = await issueDocument('transport', await addIssuableLoad(company));
    await setFiscalReply(company, 'loseReply');

    expect(await cancelDocument(document)).toMatchObject({ status: 'authorized', pendingEvent: 'cancel' });
    expect(await cancelDocument(document)).toMatchObject({ status: 'cancelled', pendingEvent: null });
    expect((await company.read('taxDocumentContents', document.id)).eventXml).toContain('<tpEvento>110111');
  });

  test('a CT-e can be cancelled only after the manifest that carries it', async () => {
    const { trip, load } = await addManifestableTrip(company);
    const document = await issueDocument('transport', load);
    const manifest = await issueDocument('manifest', trip);

    await expect(cancelDocument(document)).rejects.toMatchObject({
      code: 'fiscal.carriedByManifest',
      params: { trip: 'T-0318' },
    });
    await cancelDocument(manifest);

    expect((await cancelDocument(document)).status).toBe('cancelled');
  });
});

describe('manifest', () => {
  test('a dispatcher issues and closes it', async () => {
    const { trip } = await addManifestableTrip(company);
    const dispatcher = await company.addUser('dispatcher');
    const { id } = await issueDocument('manifest', trip, dispatcher);

    await callFunction('closeManifest', { documentId: id }, dispatcher);

    expect((await company.read('trips', trip.id)).manifest).toEqual({ id, status: 'closed' });
  });

  test('its printout lists the CT-e and holds no price', async () => {
    const { trip, load } = await addManifestableTrip(company);
    const { accessKey } = await issueDocument('transport', load);
    const { id } = await issueDocument('manifest', trip);

    const printout = await callFunction(
      'getTaxDocumentPrintout',
      { documentId: id },
      await company.addUser('dispatcher'),
    );

    expect(printout.documents).toEqual([{ type: 'CT-e', accessKey, city: 'Curitiba' }]);
    expect((await company.read('taxDocumentContents', id)).xml).toContain('5432.10');
    expect(JSON.stringify(printout)).not.toMatch(/5432\.10|3070\.00/);
  });

  test('a CT-e cannot be closed', async () => {
    const { id } = await issueDocument('transport', await addIssuableLoad(company));

    await expect(callFunction('closeManifest', { documentId: id })).rejects.toMatchObject({
      code: 'fiscal.notAManifest',
    });
  });

  test('delivery closes it', async () => {
    const { trip } = await addManifestableTrip(company, 'started');
    await issueDocument('manifest', trip);

    await deliverTrip(trip);

    expect((await company.read('trips', trip.id)).manifest.status).toBe('closed');
  });

  test('delivery succeeds while the gateway fails, and the schedule closes it', async () => {
    const { trip } = await addManifestableTrip(company, 'started');
    await issueDocument('manifest', trip);
    spyOnGateway('closeManifest').mockRejectedValueOnce(new Error('The certificate is unreadable.'));
    await deliverTrip(trip);
    expect(await company.list('taxDocuments')).toMatchObject([
      { status: 'authorized', pendingEvent: 'close' },
    ]);

    await runScheduleAfter(5);

    expect(await company.list('taxDocuments')).toMatchObject([{ status: 'closed', pendingEvent: null }]);
  });

  test('one that is authorized after delivery is then closed', async () => {
    const { trip } = await addManifestableTrip(company, 'started');
    await setFiscalReply(company, 'loseReply');
    await issueDocument('manifest', trip);
    await deliverTrip(trip);
    await setFiscalReply(company, 'authorize');

    await runScheduleAfter(5);
    await runScheduleAfter(5);

    expect((await company.read('trips', trip.id)).manifest.status).toBe('closed');
  });

  test('a lost reply to a closing is recovered by query', async () => {
    const { id } = await issueDocument('manifest', (await addManifestableTrip(company)).trip);
    await setFiscalReply(company, 'loseReply');
    const closeManifest = spyOnGateway('closeManifest');
    await callFunction('closeManifest', { documentId: id });

    await runScheduleAfter(5);

    expect((await company.read('taxDocuments', id)).status).toBe('closed');
    expect(closeManifest).toHaveBeenCalledTimes(1);
  });
});

describe('retries', () => {
  test('the schedule authorizes and bills a pending document once it is due', async () => {
    await setFiscalReply(company, 'loseReply');
    const { id } = await issueDocument('transport', await addIssuableLoad(company));

    await runScheduleAfter(1);
    expect((await company.read('taxDocuments', id)).status).toBe('pending');
    await runScheduleAfter(1);

    expect((await company.read('taxDocuments', id)).status).toBe('authorized');
    expect(await company.list('financeEntries')).toHaveLength(1);
  });

  test('a run stops for a company at its first request without an answer', async () => {
    await setFiscalReply(company, 'loseReply');
    await issueDocument('transport', await addIssuableLoad(company));
    await issueDocument('transport', await addIssuableLoad(company));
    const queryDocument = spyOnGateway('queryDocument').mockResolvedValue(UNAVAILABLE);

    await runScheduleAfter(5);

    expect(queryDocument).toHaveBeenCalledTimes(1);
  });

  test('manual and scheduled retries share the hourly query limit', async () => {
    const load = await addIssuableLoad(company);
    await setFiscalReply(company, 'loseReply');
    const queryDocument = spyOnGateway('queryDocument').mockResolvedValue(UNAVAILABLE);
    for (let index = 0; index <= MAX_QUERIES_PER_HOUR; index++) await issueDocument('transport', load);

    await expect(issueDocument('transport', load)).rejects.toMatchObject({
      code: 'fiscal.rateLimited',
      params: { minuteCount: 60 },
    });
    await runScheduleAfter(59);
    expect(queryDocument).toHaveBeenCalledTimes(MAX_QUERIES_PER_HOUR);
    await runScheduleAfter(1);

    expect(queryDocument).toHaveBeenCalledTimes(MAX_QUERIES_PER_HOUR + 1);
  });

  test('nothing is sent during a pause that the authority demands', async () => {
    spyOnGateway('sendDocument').mockResolvedValueOnce({ ...UNAVAILABLE, retryAfterMs: 3_600_000 });
    const queryDocument = spyOnGateway('queryDocument');
    const { id } = await issueDocument('transport', await addIssuableLoad(company));

    await runScheduleAfter(55);
    expect(queryDocument).not.toHaveBeenCalled();
    await runScheduleAfter(5);

    expect((await company.read('taxDocuments', id)).status).toBe('authorized');
  });
});
