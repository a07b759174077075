import { randomUUID } from 'node:crypto';

import {
  createAggregate,
  createDriver,
  moveStop,
  updateAggregate,
  updateTrip,
  updateTripRoute,
} from '@eixo/domain';

import { TestCompany } from '../support/testCompany';
import { openWorkspace } from '../support/testPhone';
import { addAggregateTrip, addCheckedLoad } from './tripFixtures';

test('the rules let a dispatcher edit and reorder a trip that has a CIOT and a load', async () => {
  const company = await TestCompany.create();
  const trip = await addAggregateTrip(company, { ciotCode: '123456789012', ciotSource: 'gateway' });
  await addCheckedLoad(company, trip);
  const driver = await company.add('drivers');
  const workspace = await openWorkspace(await company.addUser('dispatcher'));

  await workspace.write((transaction) => updateTrip(transaction, trip.id, { driverId: driver.id }));
  await workspace.write((transaction) =>
    updateTripRoute(transaction, trip.id, (stops) => moveStop(stops, trip.stops[1].id, 0)),
  );

  expect(await workspace.cache.findRecord('trips', trip.id)).toMatchObject({
    driverName: 'João Ribeiro',
    ciotCode: '123456789012',
    stops: [{ place: 'Curitiba, PR' }, { place: 'Campinas, SP' }],
  });
});

test('two edits of different fields of an aggregate both survive', async () => {
  const company = await TestCompany.create();
  const workspace = await openWorkspace(company.manager);
  const id = randomUUID();
  const input = {
    name: 'Paulo',
    taxId: '12345678909',
    rntrc: '',
    phone: '',
    vehicleId: null,
    bankInfo: '',
    pixKey: null,
  };
  const pixKey = { kind: 'cpf', value: '12345678909' } as const;
  await workspace.write((transaction) => createAggregate(transaction, id, input));

  await workspace.write((transaction) =>
    updateAggregate(transaction, id, input, { ...input, phone: '5555', pixKey }),
  );
  await workspace.write((transaction) =>
    updateAggregate(transaction, id, input, { ...input, bankInfo: '001' }),
  );

  expect(await company.read('aggregates', id)).toMatchObject({ phone: '5555' });
  expect(await company.read('aggregateBankAccounts', id)).toMatchObject({ bankInfo: '001', pixKey });
});

test('a repeated creation makes one driver', async () => {
  const company = await TestCompany.create();
  const workspace = await openWorkspace(company.manager);
  const [id, input] = [randomUUID(), { name: 'João', taxId: '11144477735', phone: '' }];
  await workspace.write((transaction) => createDriver(transaction, id, input));
  await workspace.write((transaction) => createDriver(transaction, id, input));
  expect(await company.list('drivers')).toMatchObject([input]);
});
