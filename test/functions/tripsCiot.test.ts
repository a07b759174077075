import type { Trip, User } from '@eixo/domain';

import { createProductionCiotGateway } from '../../apps/functions/src/gateways/ciot/createProductionCiotGateway';
import { adminFirestore } from '../../dev/admin';
import { CIOT_REFUSAL_REASON, listCiotGrants } from '../fakes/fakeCiotGateway';
import { setGatewayReply } from '../fakes/gatewayReplies';
import { callFunctionAs } from '../support/callFunctionAs';
import { TestCompany } from '../support/testCompany';
import { addAggregateTrip, addRoutedTrip, runCommand } from './tripFixtures';

let company: TestCompany;
let trip: Trip;

beforeEach(async () => {
  company = await TestCompany.create();
  trip = await addAggregateTrip(company);
});

const requestCiot = (user: User = company.manager, overrides = {}) =>
  callFunctionAs(user, 'requestCiot', { tripId: trip.id }, overrides);
const selectReply = (reply) => setGatewayReply(adminFirestore, company.id, 'ciot', reply);

test('the granted code is stored on the trip, for the operation as planned', async () => {
  const { ciotCode } = await requestCiot(await company.addUser('dispatcher'));
  expect(await company.read('trips', trip.id)).toMatchObject({ ciotCode, ciotSource: 'gateway' });
  expect(await listCiotGrants(adminFirestore, company.id)).toMatchObject([
    {
      code: ciotCode,
      operation: {
        hauler: { taxId: '12345678909', rntrc: '12345678' },
        plates: ['RKT4B27'],
        distanceKm: 500,
        freightCents: 500_000,
      },
    },
  ]);
});

test('a refusal gives its reason and stores no code', async () => {
  await selectReply('refuse');
  await expect(requestCiot()).rejects.toMatchObject({
    code: 'trips.ciotRefused',
    params: { reason: CIOT_REFUSAL_REASON },
  });
  expect((await company.read('trips', trip.id)).ciotCode).toBeNull();
});

test('a retry after a lost reply gets the code that was granted', async () => {
  await selectReply('loseReply');
  await expect(requestCiot()).rejects.toMatchObject({ code: 'trips.ciotUnavailable' });
  await selectReply('grant');
  const { ciotCode } = await requestCiot();
  expect(await listCiotGrants(adminFirestore, company.id)).toMatchObject([{ code: ciotCode }]);
});

test('a hanging gateway is answered within 15 seconds', async () => {
  await selectReply('hang');
  const startTime = Date.now();
  await expect(requestCiot()).rejects.toMatchObject({ code: 'trips.ciotUnavailable' });
  expect(Date.now() - startTime).toBeLessThan(15_000);
});

test('new terms get a new code', async () => {
  const firstResult = await requestCiot();
  await runCommand(company.manager, trip, 'edit', { changes: { agreedFreightCents: 550_000 } });
  expect(await requestCiot()).not.toEqual(firstResult);
});

test('a code for terms that changed during the request is not stored', async () => {
  const requestCode = async () => {
    await runCommand(company.manager, trip, 'edit', { changes: { agreedFreightCents: 550_000 } });
    return { status: 'granted', code: '123456789012' };
  };
  await expect(requestCiot(company.manager, { ciotGateway: { requestCode } })).rejects.toMatchObject({
    code: 'trips.ciotTermsChanged',
  });
});

test('the production gateway without an address grants nothing', async () => {
  const ciotGateway = createProductionCiotGateway(() => ({ baseUrl: '', token: '' }));
  await expect(requestCiot(company.manager, { ciotGateway })).rejects.toMatchObject({
    code: 'trips.ciotNotConfigured',
  });
});

test('a trip of the own fleet is refused', async () => {
  trip = await addRoutedTrip(company);
  await expect(requestCiot()).rejects.toMatchObject({ code: 'trips.ciotNotRequired' });
});

test('a checker and another company are refused', async () => {
  await expect(requestCiot(await company.addUser('checker'))).rejects.toMatchObject({
    code: 'common.permissionDenied',
  });
  await expect(requestCiot((await TestCompany.create()).manager)).rejects.toMatchObject({
    code: 'common.notFound',
  });
});

test('a typed code is normalized and marked as manual', async () => {
  await runCommand(company.manager, trip, 'recordCiot', { ciotCode: '1234 5678 9012/ab12' });
  expect(await company.read('trips', trip.id)).toMatchObject({
    ciotCode: '123456789012AB12',
    ciotSource: 'manual',
  });
});

test('a typed code of 11 digits is refused', async () => {
  await expect(
    runCommand(company.manager, trip, 'recordCiot', { ciotCode: '12345678901' }),
  ).rejects.toMatchObject({ code: 'trips.invalidCiot' });
});

test('a typed code cannot replace a granted one', async () => {
  await requestCiot();
  await expect(
    runCommand(company.manager, trip, 'recordCiot', { ciotCode: '000000000001' }),
  ).rejects.toMatchObject({ code: 'trips.ciotAlreadyGranted' });
});
