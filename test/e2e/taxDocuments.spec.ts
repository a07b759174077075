import { addManifestableTrip, CANCELLATION_REASON, setFiscalReply } from '../support/fiscalScenario';
import { TestCompany } from '../support/testCompany';
import { expect, test } from './support/AppDriver';

test('a rejected CT-e is issued again, manifested, and cancelled after its manifest', async ({ app }) => {
  const company = await TestCompany.create();
  const { trip, load } = await addManifestableTrip(company);
  await setFiscalReply(company, 'reject');
  await app.signIn(company.manager);

  async function cancelDocument(label: string): Promise<void> {
    await app.press(label);
    await app.fill('Reason for cancelling', CANCELLATION_REASON);
    await app.press(label);
  }

  await app.open(`/loads/${load.id}`);
  await app.press('Issue CT-e');
  await app.expectText('invalid taxId');
  await setFiscalReply(company, 'authorize');
  await app.press('Issue again');
  await app.expectText('CT-e 1 authorized');

  await app.open(`/trips/${trip.id}`);
  await app.press('Issue MDF-e');
  await app.expectText('MDF-e 1 authorized');
  await cancelDocument('Cancel MDF-e');
  await app.expectText('MDF-e 1 cancelled');

  await app.open(`/loads/${load.id}`);
  await cancelDocument('Cancel CT-e');
  await app.expectText('CT-e 1 cancelled');
  expect(await company.list('financeEntries')).toMatchObject([{ status: 'cancelled', amountCents: 307_000 }]);
});
