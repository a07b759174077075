import { randomUUID } from 'node:crypto';

import { buildInvoiceXml, INVOICE_ISSUER } from '../fixtures/invoiceXml';
import { buildInvoiceKey, getRelativeDate, TestCompany } from '../support/testCompany';
import { AppDriver, expect, test } from './support/AppDriver';
import { chooseFiles } from './support/chooseFiles';
import { inviteUser, joinCompany, waitForMail } from './support/onboarding';
import { scanBarcode, setOnline } from './support/standIns';

test('four roles carry an empty company through a working week', async ({ app: manager, browser }) => {
  test.setTimeout(600_000);
  const customerEmail = `${randomUUID()}@aurora.test`;
  const colleagues: AppDriver[] = [];
  await manager.signIn((await TestCompany.create()).manager);

  await test.step('the manager invites the team, each on their own phone', async () => {
    await manager.open('/company/users');
    for (const role of ['Dispatcher', 'Checker', 'Maintenance lead']) {
      const email = `${randomUUID()}@eixo.test`;
      await inviteUser(manager, email, role);
      const colleague = new AppDriver(await browser.newPage());
      await colleague.page.goto('/');
      await joinCompany(colleague, email, role);
      colleagues.push(colleague);
    }
  });
  const [dispatcher, checker, maintenanceLead] = colleagues;

  await test.step('the maintenance lead registers a truck and logs a service', async () => {
    await maintenanceLead.press('Fleet', 'tab');
    await maintenanceLead.press('Add vehicle');
    await maintenanceLead.fill('Plate', 'RKT4B27');
    await maintenanceLead.fill('Odometer', '50,000');
    await maintenanceLead.fill('Model', 'Volvo VM 290');
    await maintenanceLead.press('Save vehicle');
    await maintenanceLead.press('Log service');
    await maintenanceLead.press('Type');
    await maintenanceLead.press('Oil change');
    await maintenanceLead.fill('Cost', '450');
    await maintenanceLead.press('Save service');
    await maintenanceLead.expectText(/450\.00/);
  });

  await test.step('the manager registers a customer and an aggregate', async () => {
    await manager.open('/customers/new');
    await manager.fill('Name', 'Móveis Aurora');
    await manager.fill('Tax ID', INVOICE_ISSUER.CNPJ);
    await manager.fill('City', 'Campinas, SP');
    await manager.fill('E-mail', customerEmail);
    await manager.press('Save customer');
    await manager.expectText('Open balance');

    await manager.open('/aggregates/new');
    await manager.expectText('New aggregate');
    await manager.fill('Name', 'Paulo Teixeira');
    await manager.fill('Tax ID', '123.456.789-09');
    await manager.press('Vehicle');
    await manager.press(/RKT4B27/);
    await manager.press('Save aggregate');
    await manager.expectText('Aggregate saved');
  });

  await test.step('an accepted quote becomes a load, completed from its invoice', async () => {
    await manager.open('/quotes/new');
    await manager.press('Customer');
    await manager.press(/Móveis Aurora/);
    const fields = {
      Origin: 'Campinas, SP',
      Destination: 'Curitiba, PR',
      Distance: '500',
      Weight: '36.5',
      'Rate per km': '10',
    };
    for (const [label, text] of Object.entries(fields)) await manager.fill(label, text);
    await manager.press('Send quote');
    await manager.press('Accept');
    await manager.expectText('Accept Q-0001?');
    await manager.press('Accept');
    await manager.press('Open load');
    await manager.press(/^Import (invoice )?XML/);
    await chooseFiles(manager, 'Choose XML files', { 'nota.xml': buildInvoiceXml(4821) });
    await manager.press(/^Add to/);
    await manager.expectText('Ready for a check and a trip');
  });

  await test.step('the dispatcher plans the trip', async () => {
    await dispatcher.press('Loads');
    await dispatcher.press(/L-0001/);
    await dispatcher.press('Assign to trip');
    await dispatcher.press('New trip');
    await dispatcher.press('Aggregate');
    await dispatcher.press(/Paulo Teixeira/);
    await dispatcher.fill('Agreed freight', '3,600');
    await dispatcher.fill('Advance', '1,000');
    await dispatcher.fill('Distance', '500');
    await dispatcher.press('Save trip');
    await dispatcher.expectText('2 things before it can leave');
  });

  await test.step('the checker checks the load offline', async () => {
    await checker.expectText('Check L-0001');
    await setOnline(checker.page, false);
    await checker.press(/^Check L-0001/);
    await scanBarcode(checker.page, buildInvoiceKey(4821));
    await checker.fill('Volumes counted', '6');
    await checker.press('Save OK');
    await checker.expectText('Not synced');
    await setOnline(checker.page, true);
    await checker.expectText(/^Synced$/);
  });

  await test.step('the documents and the CIOT are issued, and the trip runs', async () => {
    await manager.press('Issue CT-e');
    await manager.expectText('CT-e 1 authorized');
    await dispatcher.press('Request CIOT');
    await dispatcher.expectText('CIOT is recorded');
    await dispatcher.press('Issue MDF-e');
    await dispatcher.expectText('MDF-e 1 authorized');
    await dispatcher.press('Start trip');
    await dispatcher.expectText('Start T-0001?');
    await dispatcher.press('Start trip');
    await dispatcher.press('Deliver');
    await dispatcher.press('Confirm delivery');
    await dispatcher.press('Close trip');
    await dispatcher.expectText('Close T-0001');
    await dispatcher.press('Close trip');
    await dispatcher.expectText('The aggregate is still to be paid');
  });

  await test.step('the manager reminds the customer and records the payment', async () => {
    await manager.press('Open receivable');
    await manager.press('More actions');
    await manager.press(/Edit( entry)?$/);
    await manager.pickDate('Due date', getRelativeDate(-1));
    await manager.press('Save entry');
    await manager.press('Remind');
    await manager.press('Send e-mail');
    expect(await waitForMail(customerEmail)).toMatch(/5[.,]000[.,]00/);
    await manager.expectText('Reminder sent by e-mail');
    await manager.press('Record payment');
    await manager.press('Mark paid');
    await manager.expectText(/^Received on/);
  });

  await test.step('the manager pays the aggregate and reads the result', async () => {
    await manager.open('/');
    await manager.press(/^Pay the aggregate for T-0001/);
    await manager.press('Pay aggregate');
    await manager.expectText(/Payable of R\$\s2,600\.00 created/);
    await manager.open('/reports');
    await manager.expectText(/R\$\s950\.00/);
  });

  expect(colleagues.flatMap(({ consoleErrors }) => consoleErrors)).toEqual([]);
  await Promise.all(colleagues.map((colleague) => colleague.close()));
});
