import assert from 'node:assert/strict';

import { base, Faker } from '@faker-js/faker';

import { isRetryable, toDomainError } from '@/shared/firebase';

import { TestCompany } from '../support/testCompany';
import { NETWORK_FAULTS } from './FaultyNetwork';
import { assertConvergence, assertServerInvariants, assertStored } from './invariants';
import { type Operation, pickOperation, type SimulatedCompany } from './operations';
import { SimulatedPhone } from './SimulatedPhone';

const STEP_COUNT = 8;
const MAX_ATTEMPT_COUNT = 4;
const DAY_MS = 86_400_000;

const FAULTS = [
  ...NETWORK_FAULTS,
  'loseReply',
  'offline',
  'appKill',
  'wrongClock',
  'failedLocalWrite',
  'none',
] as const;

type Fault = (typeof FAULTS)[number];

async function createCompany(): Promise<SimulatedCompany> {
  const server = await TestCompany.create();
  const customer = await server.add('customers');
  const addPair = (addRecord) => Promise.all([addRecord(900), addRecord(901)]);
  const loads = await addPair(async (number) => {
    const load = await server.add('loads', { number, customerId: customer.id, status: 'awaitingCheck' });
    await server.add('loadCharges', { id: load.id });
    return load;
  });
  const trips = await addPair((number) => server.add('trips', { number }));
  const entries = await addPair(() => server.add('financeEntries'));

  const users = [server.manager, await server.addUser('manager'), await server.addUser('checker')];
  const [manager, colleague, checker] = await Promise.all(
    users.map((user) => new SimulatedPhone(user).start()),
  );
  return { server, customer, loads, trips, entries, phones: { manager, colleague, checker } };
}

/** Runs `operation` under `fault` and retries it as a user would. Resolves with its refusal, or `null` on success. */
async function performOperation(
  { phone, run }: Operation,
  fault: Fault,
  clockOffsetMs: number,
): Promise<string | null> {
  if (NETWORK_FAULTS.includes(fault)) phone.network.nextFault = fault;
  if (fault === 'offline') await phone.setOnline(false);
  if (fault === 'wrongClock') phone.clockOffsetMs = clockOffsetMs;
  if (fault === 'failedLocalWrite') phone.failsNextLocalWrite = true;

  for (let attemptCount = 1; ; attemptCount++) {
    const attempt = run(await phone.getWorkspace()).then(() => null, toDomainError);
    if (fault === 'appKill' && attemptCount === 1) await phone.restartApp();
    const error = await attempt;
    if (!error || !isRetryable(error)) return error?.code ?? null;
    if (attemptCount === MAX_ATTEMPT_COUNT) throw error;
    await phone.setOnline(true);
  }
}

/** Throws, with the list of steps, when an invariant fails. `seed` fixes the steps but not their interleaving. */
export async function runSimulation(seed: number): Promise<void> {
  const random = new Faker({ locale: base, seed });
  const companies = await Promise.all([createCompany(), createCompany()]);
  const outcomes: {
    company: SimulatedCompany;
    operation: Operation;
    fault: Fault;
    refusal?: string | null;
  }[] = [];

  try {
    for (let step = 0; step < STEP_COUNT; step++) {
      // Different phones act at the same time.
      const company = random.helpers.arrayElement(companies);
      const operations = new Map(
        Array.from({ length: 3 }, () => pickOperation(company, random)).map((operation) => [
          operation.phone,
          operation,
        ]),
      );
      await Promise.all(
        [...operations.values()].map(async (operation) => {
          const outcome = { company, operation, fault: random.helpers.arrayElement(FAULTS) };
          outcomes.push(outcome);
          outcome.refusal = await performOperation(
            operation,
            outcome.fault,
            random.number.int({ min: -400, max: 400 }) * DAY_MS,
          );
        }),
      );
    }

    await Promise.all(
      companies.flatMap(({ phones }) => Object.values(phones).map((phone) => phone.removeFaults())),
    );
    await Promise.all(companies.map(assertConvergence));
    await Promise.all(companies.map(assertServerInvariants));

    for (const { company, operation, refusal } of outcomes) {
      // A role change can come between a committed attempt and its retry, so that outcome is unknown.
      if (refusal === 'common.permissionDenied' && operation.phone === company.phones.colleague) continue;
      assert.ok(
        refusal === null || operation.allowedRefusals?.test(refusal),
        `"${operation.name}" was refused with ${refusal}.`,
      );
      if (refusal === null) await assertStored(company, operation);
    }
  } catch (error) {
    const steps = outcomes.map(
      ({ operation, fault, refusal }) => `  ${operation.name} [${fault}] ${refusal ?? ''}`,
    );
    throw new Error(`Seed ${seed} failed: ${error.message}\n${steps.join('\n')}`, { cause: error });
  }
}
