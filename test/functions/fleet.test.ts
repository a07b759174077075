import { createMaintenancePlan, createVehicle, updateOdometer, updateVehicle } from '@eixo/domain';

import { callFunctionAs } from '../support/callFunctionAs';
import { buildServiceRequest, buildVehicleInput } from '../support/fleetInputs';
import { getRelativeDate, TestCompany } from '../support/testCompany';
import { openWorkspace } from '../support/testPhone';

const today = getRelativeDate();

async function createFleet() {
  const company = await TestCompany.create();
  const [mechanic, vehicle] = await Promise.all([company.addUser('fleet'), company.add('vehicles')]);
  return { company, mechanic, vehicle, request: buildServiceRequest({ vehicleId: vehicle.id }) };
}

describe('logService', () => {
  test('resets only the plan of its vehicle and type', async () => {
    const { company, mechanic, vehicle, request } = await createFleet();
    const plans = await Promise.all([
      company.add('maintenancePlans', { vehicleId: vehicle.id }),
      company.add('maintenancePlans', { vehicleId: vehicle.id, type: 'tyres' }),
      company.add('maintenancePlans', { vehicleId: 'other' }),
    ]);

    await callFunctionAs(mechanic, 'logService', request);

    expect(await Promise.all(plans.map(({ id }) => company.read('maintenancePlans', id)))).toMatchObject([
      { lastKm: 60_500 },
      { lastKm: 50_000 },
      { lastKm: 50_000 },
    ]);
  });

  test('two concurrent calls create one payable', async () => {
    const { company, mechanic, request } = await createFleet();

    await Promise.all([
      callFunctionAs(mechanic, 'logService', request),
      callFunctionAs(mechanic, 'logService', request),
    ]);

    expect(await company.list('financeEntries')).toMatchObject([
      { serviceRecordId: request.id, amountCents: 150_000 },
    ]);
  });

  test('refuses a photo that the author did not upload', async () => {
    const { mechanic, request } = await createFleet();
    await expect(
      callFunctionAs(mechanic, 'logService', { ...request, photoPaths: ['photos/missing'] }),
    ).rejects.toMatchObject({ code: 'conferences.photoNotUploaded' });
  });
});

describe('voidService', () => {
  test('the author voids the service and its payable, and the plan is restored', async () => {
    const { company, mechanic, vehicle, request } = await createFleet();
    await company.add('maintenancePlans', { vehicleId: vehicle.id });
    await callFunctionAs(mechanic, 'logService', request);

    await callFunctionAs(mechanic, 'voidService', { id: request.id });

    expect(await company.list('serviceRecords')).toMatchObject([{ voidedAt: expect.any(String) }]);
    expect(await company.list('financeEntries')).toMatchObject([{ status: 'cancelled' }]);
    expect(await company.list('maintenancePlans')).toMatchObject([{ lastKm: 50_000 }]);
  });

  test('a manager cannot void a colleague’s service', async () => {
    const { company, mechanic, request } = await createFleet();
    await callFunctionAs(mechanic, 'logService', request);
    await expect(callFunctionAs(company.manager, 'voidService', { id: request.id })).rejects.toMatchObject({
      code: 'fleet.notServiceAuthor',
    });
  });
});

describe.each(['logService', 'voidService'] as const)('%s access', (name) => {
  test.each(['dispatcher', 'checker'] as const)('refuses a %s', async (role) => {
    const { company, request } = await createFleet();
    await expect(callFunctionAs(await company.addUser(role), name, request)).rejects.toMatchObject({
      code: 'common.permissionDenied',
    });
  });

  test('does not find another company’s records', async () => {
    const { company, request } = await createFleet();
    await company.add('serviceRecords', { id: request.id });
    await expect(callFunctionAs((await TestCompany.create()).manager, name, request)).rejects.toMatchObject({
      code: 'common.notFound',
    });
  });
});

describe('client writes through the rules', () => {
  async function openFleetWorkspace() {
    const company = await TestCompany.create();
    const workspace = await openWorkspace(await company.addUser('fleet'));
    const addVehicle = (name: string, plate: string) =>
      workspace.write((transaction) =>
        createVehicle(transaction, `${company.id}-${name}`, buildVehicleInput({ plate }), today),
      );
    await addVehicle('first', 'ABC1234');
    return {
      company,
      workspace,
      addVehicle,
      vehicle: await workspace.cache.findRecord('vehicles', `${company.id}-first`),
    };
  }

  test('a changed plate becomes free for another vehicle', async () => {
    const { company, workspace, addVehicle, vehicle } = await openFleetWorkspace();

    await workspace.write((transaction) =>
      updateVehicle(transaction, vehicle, buildVehicleInput({ plate: 'XYZ9A87' })),
    );
    await addVehicle('second', 'ABC1C34');

    expect(await company.list('vehicles')).toMatchObject([{ plate: 'XYZ9A87' }, { plate: 'ABC1C34' }]);
  });

  test('of two vehicles created at once with one plate, one is stored', async () => {
    const { company, addVehicle } = await openFleetWorkspace();

    const results = await Promise.allSettled([
      addVehicle('second', 'DEF1234'),
      addVehicle('third', 'DEF1C34'),
    ]);

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'fleet.plateTaken' } },
    ]);
    expect(await company.list('vehicles')).toHaveLength(2);
  });

  test('only a manager’s correction lowers the odometer', async () => {
    const { company, workspace, vehicle } = await openFleetWorkspace();
    const correctOdometer = (transaction) =>
      updateOdometer(transaction, {
        vehicleId: vehicle.id,
        odometerKm: 5_000,
        date: today,
        isCorrection: true,
      });

    await expect(workspace.write(correctOdometer)).rejects.toMatchObject({ code: 'common.permissionDenied' });
    await (await openWorkspace(company.manager)).write(correctOdometer);

    expect(await company.read('vehicles', vehicle.id)).toMatchObject({ odometerKm: 5_000 });
  });

  test('the maintenance lead creates a plan by days alone', async () => {
    const { company, workspace, vehicle } = await openFleetWorkspace();
    const input = { type: 'inspection', everyKm: null, everyDays: 180, lastKm: 0, lastDate: today } as const;

    await workspace.write((transaction) =>
      createMaintenancePlan(transaction, `${vehicle.id}-plan`, vehicle.id, input),
    );

    expect(await company.list('maintenancePlans')).toMatchObject([input]);
  });
});
