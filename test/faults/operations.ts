import { randomUUID } from 'node:crypto';

import {
  applyPayment,
  type CollectionName,
  createLoad,
  type Customer,
  type FinanceEntry,
  type Load,
  type Trip,
} from '@eixo/domain';
import type { Faker } from '@faker-js/faker';

import { queueConference } from '@/features/conferences/api/queueConference';
import { createDraft } from '@/features/conferences/model/draft';
import type { Workspace } from '@/shared/session/Workspace';

import { adminFirestore } from '../../dev/admin';
import { TEST_JPEG_BASE64 } from '../fakes/device/fakeCapture';
import { setGatewayReply } from '../fakes/gatewayReplies';
import { getRelativeDate, type TestCompany } from '../support/testCompany';
import type { SimulatedPhone } from './SimulatedPhone';

export interface SimulatedCompany {
  server: TestCompany;
  /** `colleague` starts as a second manager and changes role during the run. */
  phones: Record<'manager' | 'colleague' | 'checker', SimulatedPhone>;
  customer: Customer;
  loads: Load[];
  trips: Trip[];
  entries: FinanceEntry[];
}

/** One user action. A retry calls `run` again with the same ids, as a form does. */
export interface Operation {
  name: string;
  phone: SimulatedPhone;
  run(workspace: Workspace): Promise<unknown>;
  /** The record that must exist, with these `fields`, once the action is acknowledged. */
  record?: { collection: CollectionName; id: string; fields?: object };
  /** The refusals that the action may meet without a fault. */
  allowedRefusals?: RegExp;
}

type OperationBuilder = (company: SimulatedCompany, random: Faker) => Operation;

const pickOfficePhone = ({ phones }: SimulatedCompany, random: Faker) =>
  random.helpers.arrayElement([phones.manager, phones.colleague]);

const createNewLoad: OperationBuilder = (company, random) => {
  const id = randomUUID();
  const input = { customerId: company.customer.id, volumeCount: 1, weightKg: 100, chargeCents: 5_000 };
  return {
    name: 'create a load',
    phone: pickOfficePhone(company, random),
    record: { collection: 'loads', id },
    run: (workspace) => workspace.write((transaction) => createLoad(transaction, id, input)),
  };
};

const recordPayment: OperationBuilder = (company, random) => {
  const payment = {
    paymentId: randomUUID(),
    entryId: random.helpers.arrayElement(company.entries).id,
    amountCents: random.number.int({ min: 1, max: 30_000 }),
    paymentDate: getRelativeDate(),
  };
  return {
    name: 'record a payment',
    phone: pickOfficePhone(company, random),
    record: { collection: 'payments', id: payment.paymentId, fields: { amountCents: payment.amountCents } },
    run: (workspace) => workspace.write((transaction) => applyPayment(transaction, payment)),
  };
};

const issueDocument: OperationBuilder = (company, random) => {
  const request = {
    kind: 'transport',
    subjectId: random.helpers.arrayElement(company.loads).id,
    documentId: randomUUID(),
  };
  const reply = random.helpers.weightedArrayElement([
    { value: 'authorize', weight: 10 },
    { value: 'reject', weight: 4 },
    { value: 'loseReply', weight: 6 },
    { value: 'hang', weight: 0.5 },
  ]);
  return {
    name: `issue a document (${reply})`,
    phone: pickOfficePhone(company, random),
    allowedRefusals: /^fiscal\.rateLimited/,
    run: async (workspace) => {
      await setGatewayReply(adminFirestore, company.server.id, 'fiscal', reply);
      await workspace.call('issueTaxDocument', request);
    },
  };
};

const assignLoad: OperationBuilder = (company, random) => {
  const command = {
    action: 'addLoads',
    tripId: random.helpers.arrayElement(company.trips).id,
    loadIds: [random.helpers.arrayElement(company.loads).id],
  };
  return {
    name: 'add a load to a trip',
    phone: pickOfficePhone(company, random),
    record: { collection: 'loads', id: command.loadIds[0], fields: { 'trip.id': command.tripId } },
    allowedRefusals: /^trips\./,
    run: (workspace) => workspace.call('runTripCommand', command),
  };
};

const checkLoad: OperationBuilder = ({ loads, phones: { checker } }, random) => {
  const load = random.helpers.arrayElement(loads);
  const draft = {
    ...createDraft(randomUUID(), load.id, 'loading'),
    scannedKeys: load.invoiceKeys,
    volumesCounted: load.volumeCount,
  };
  return {
    name: 'check a load',
    phone: checker,
    record: { collection: 'conferences', id: draft.id },
    run: async (workspace) => {
      const photoPaths = [await workspace.photos.savePhoto(TEST_JPEG_BASE64)];
      const check = { draft: { ...draft, photoPaths }, result: 'ok', load, checker: checker.user };
      await queueConference(workspace, check);
    },
  };
};

const changeRole: OperationBuilder = ({ phones }, random) => {
  const request = {
    userId: phones.colleague.user.id,
    changes: { role: random.helpers.arrayElement(['manager', 'manager', 'dispatcher', 'fleet']) },
  };
  return {
    name: `make the colleague ${request.changes.role}`,
    phone: phones.manager,
    run: (workspace) => workspace.call('updateMember', request),
  };
};

export function pickOperation(company: SimulatedCompany, random: Faker): Operation {
  const builders = [
    createNewLoad,
    recordPayment,
    recordPayment,
    issueDocument,
    issueDocument,
    assignLoad,
    checkLoad,
    checkLoad,
    changeRole,
  ];
  return random.helpers.arrayElement(builders)(company, random);
}
