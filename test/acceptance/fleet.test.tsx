import { addCalendarMonths, createFormatter, DEFAULT_TIME_ZONE } from '@eixo/domain';
import { fireEvent, screen, within } from 'expo-router/testing-library';

import { conferences, reports } from '@/shared/i18n/locales/en';

import { writeRecords } from '../../dev/seed/writeRecords';
import { fillField, openRoute, pressButton, renderApp } from '../support/renderApp';
import { getRelativeDate, TestCompany } from '../support/testCompany';
import { waitUntil } from '../support/waitUntil';

const { formatMonth } = createFormatter('en', DEFAULT_TIME_ZONE);
const getMonthStart = (monthOffset: number) =>
  addCalendarMonths(`${getRelativeDate().slice(0, 7)}-01`, monthOffset);

async function createFleet() {
  const company = await TestCompany.create();
  const vehicle = await company.add('vehicles', { odometerKm: 50_000 });
  const { companyId, createdAt, updatedBy, plateKey } = vehicle;
  await writeRecords({
    plateReservations: [
      { id: `${companyId}_${plateKey}`, companyId, createdAt, updatedBy, vehicleId: vehicle.id },
    ],
  });
  await company.add('maintenancePlans', { vehicleId: vehicle.id, everyKm: 10_000, lastKm: 50_000 });
  return { company, vehicle };
}

async function createCompanyWithEntries() {
  const company = await TestCompany.create();
  const [earlier, later] = [getMonthStart(-2), getMonthStart(-1)];
  await Promise.all([
    company.add('financeEntries', { dueDate: earlier, amountCents: 100_000 }),
    company.add('financeEntries', { dueDate: earlier, amountCents: 200_000 }),
    company.add('financeEntries', { dueDate: earlier, amountCents: 100_000, kind: 'payable' }),
    company.add('financeEntries', { dueDate: later, amountCents: 150_000, partyName: 'Papel Norte' }),
    company.add('financeEntries', { dueDate: later, amountCents: 200_000, kind: 'payable' }),
    company.add('financeEntries', { dueDate: earlier, amountCents: 900_000, status: 'cancelled' }),
    company.add('financeEntries', {
      dueDate: later,
      amountCents: 700_000,
      kind: 'payable',
      status: 'cancelled',
    }),
  ]);
  return { company, earlier, later };
}

async function pickDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}: `));
  fireEvent.changeText(await screen.findByLabelText('Date picker'), date);
}

test('acceptance 10: a plan whose interval the odometer passes shows as due on Home and in Fleet', async () => {
  const { company, vehicle } = await createFleet();
  await renderApp(company.manager);
  await screen.findByRole('button', { name: 'Service due: 0' });
  openRoute(`/vehicles/${vehicle.id}`);

  await pressButton('Update odometer');
  await fillField('Odometer', '60,100');
  await pressButton('Save reading');
  await screen.findByText('Oil change is due');
  await pressButton('Back');

  await pressButton('Service due: 1');
  await screen.findByRole('tab', { name: 'Service due 1', selected: true });
  const card = within(await screen.findByRole('button', { name: /Volvo VM 290/ }));
  expect(card.getByText('Due')).toBeOnTheScreen();
  expect(card.getByText('100 km over')).toBeOnTheScreen();
});

test('acceptance 12: the bars match the sums of two months and exclude cancelled entries', async () => {
  const { company, earlier, later } = await createCompanyWithEntries();
  await renderApp(company.manager, '/reports');

  await pressButton('Custom', 'tab');
  await pickDate('From', earlier);
  await pickDate('To', later);
  await pressButton('Show reports');

  await screen.findByLabelText(
    `${formatMonth(earlier)}: revenue R$ 3,000.00, costs R$ 1,000.00. ${formatMonth(later)}: revenue R$ 1,500.00, costs R$ 2,000.00.`,
  );
  const heights = ['revenueCents-0', 'costCents-0', 'revenueCents-1', 'costCents-1'].map((key) =>
    Number(screen.getByTestId(`bar-${key}`).props.height),
  );
  expect(heights.map((height) => Math.round((height / heights[0]) * 3_000))).toEqual([
    3_000, 1_000, 1_500, 2_000,
  ]);
});

test('a report is shared as CSV', async () => {
  const { company } = await createCompanyWithEntries();
  const { documents } = await renderApp(company.manager, '/reports');
  await screen.findByRole('button', { name: 'Revenue: R$ 4,500.00' });
  await waitUntil(() => !screen.queryByText(reports.historyIncomplete));

  await pressButton('Export as CSV');
  await pressButton('Revenue by customer');

  expect(await waitUntil(() => documents.sharedFiles[0])).toMatchObject({
    mimeType: 'text/csv',
    content: '\ufeffCustomer,Revenue (R$)\r\nNo linked customer,4500',
  });
});

test('a service logged offline with a photo syncs on reconnect, resets its plan and creates its payable', async () => {
  const { company, vehicle } = await createFleet();
  const { connectivity } = await renderApp(await company.addUser('fleet'), `/vehicles/${vehicle.id}`);
  await screen.findByText('in 10,000 km');
  connectivity.setOnline(false);
  openRoute(`/fleet/services/new?vehicleId=${vehicle.id}&type=oilChange`);
  await fillField('Odometer', '58,000');
  await fillField('Cost', '1,450.00');
  for (const label of ['Add photo', 'Take photo']) await pressButton(label);
  await waitUntil(() => screen.queryAllByLabelText(/1 of 1/, { includeHiddenElements: true }).length > 0);
  await pressButton('Done');
  await pressButton('Save service');
  await screen.findByText(conferences.syncStates.pending);

  connectivity.setOnline(true);

  await screen.findByText('58,000 km');
  expect(await company.list('serviceRecords')).toMatchObject([
    { costCents: 145_000, photoPaths: [expect.any(String)] },
  ]);
  expect(await company.list('maintenancePlans')).toMatchObject([{ lastKm: 58_000 }]);
  expect(await company.list('financeEntries')).toMatchObject([{ amountCents: 145_000, status: 'open' }]);
});

test('invalid litres do not block the form after a change of type hides them', async () => {
  const { company, vehicle } = await createFleet();
  await renderApp(await company.addUser('fleet'), `/vehicles/${vehicle.id}`);
  await screen.findByText('in 10,000 km');
  openRoute(`/fleet/services/new?vehicleId=${vehicle.id}&type=refuelling`);
  await fillField('Odometer', '50,500');
  await fillField('Litres', '1.2.3');
  await fillField('Cost', '900.00');

  await pressButton(/^Type/);
  await pressButton('Tyres');
  await pressButton('Save service');

  const service = await waitUntil(async () => (await company.list('serviceRecords'))[0]);
  expect(service).toMatchObject({ type: 'tyres', litres: null, costCents: 90_000 });
});

test('a dispatcher opens a vehicle read-only, without its services', async () => {
  const { company, vehicle } = await createFleet();
  await renderApp(await company.addUser('dispatcher'), `/vehicles/${vehicle.id}`);

  await screen.findByText('Next service: Oil change');

  expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual(['Back']);
  expect(screen.queryByText('Service history')).toBeNull();
});
