import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { canRead, getPhotoId, isLiveTaxDocument } from '@eixo/domain';

import { CACHED_COLLECTIONS } from '@/shared/database';

import { adminFirestore } from '../../dev/admin';
import type { TestCompany } from '../support/testCompany';
import type { Operation, SimulatedCompany } from './operations';
import type { SimulatedPhone } from './SimulatedPhone';

const CONVERGENCE_TIMEOUT_MS = 60_000;

/** Repeats `assertState` until it passes, and throws its last failure after the timeout. */
async function waitForAssertion(assertState: () => Promise<void>): Promise<void> {
  const deadline = Date.now() + CONVERGENCE_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (
      await assertState().then(
        () => true,
        () => false,
      )
    )
      return;
    await sleep(200);
  }
  await assertState();
}

/** Compares as JSON, because Jest's realm gives parsed objects another prototype. */
function assertSameRecords(actual: object[], expected: object[], description: string): void {
  const normalize = (records) =>
    JSON.parse(
      JSON.stringify(
        records
          .map(({ updatedAt, ...record }) => record)
          .sort((first, second) => first.id.localeCompare(second.id)),
      ),
    );
  assert.deepEqual({ [description]: normalize(actual) }, { [description]: normalize(expected) });
}

/** Equality with the company's own records also shows that nothing crossed from the other company. */
async function assertCacheMatchesServer(phone: SimulatedPhone, server: TestCompany): Promise<void> {
  const { role } = await server.read('users', phone.user.id);
  const { cache } = await phone.getWorkspace();
  await Promise.all(
    CACHED_COLLECTIONS.map(async (collection) => {
      const cachedRecords = await cache.listRecords(collection);
      if (canRead(role, collection))
        return assertSameRecords(cachedRecords, await server.list(collection), `${role} ${collection}`);
      assertSameRecords(
        cachedRecords.filter(({ id }) => id !== phone.user.id),
        [],
        `${role} ${collection}`,
      );
    }),
  );
}

/** Waits until every outbox is empty and every cache equals what its role may read. */
export async function assertConvergence({ server, phones }: SimulatedCompany): Promise<void> {
  await waitForAssertion(async () => {
    const { items } = (await phones.checker.getWorkspace()).outbox.state.getState();
    assert.equal(JSON.stringify(items.map(({ status, error }) => ({ status, error }))), '[]');
  });
  for (const phone of Object.values(phones))
    await waitForAssertion(() => assertCacheMatchesServer(phone, server));
}

export async function assertStored({ server }: SimulatedCompany, { name, record }: Operation): Promise<void> {
  if (!record) return;
  const snapshot = await adminFirestore.collection(record.collection).doc(record.id).get();
  for (const [field, value] of Object.entries({ companyId: server.id, ...record.fields }))
    assert.equal(snapshot.get(field), value, `"${name}" was acknowledged, but ${field} is not ${value}.`);
}

export async function assertServerInvariants({ server }: SimulatedCompany): Promise<void> {
  const [entries, payments, loads, trips, documents, conferences, photos] = await Promise.all(
    ['financeEntries', 'payments', 'loads', 'trips', 'taxDocuments', 'conferences', 'photos'].map(
      (collection) => server.list(collection),
    ),
  );

  for (const entry of entries) {
    const paidCents = payments
      .filter(({ entryId }) => entryId === entry.id)
      .reduce((sum, { amountCents }) => sum + amountCents, 0);
    assert.equal(
      entry.paidCents,
      paidCents,
      `paidCents of entry ${entry.id} is not the sum of its payments.`,
    );
  }

  for (const load of loads) {
    const liveDocuments = documents.filter(
      (document) => document.loadId === load.id && isLiveTaxDocument(document),
    );
    assert.ok(liveDocuments.length <= 1, `Load ${load.id} has ${liveDocuments.length} live documents.`);

    const receivableCount = entries.filter(({ loadId }) => loadId === load.id).length;
    assert.equal(
      receivableCount,
      liveDocuments[0]?.status === 'authorized' ? 1 : 0,
      `Load ${load.id} has ${receivableCount} receivables.`,
    );

    const tripIds = trips.filter(({ loadIds }) => loadIds.includes(load.id)).map(({ id }) => id);
    assert.equal(tripIds.join(), load.trip?.id ?? '', `Load ${load.id} is on the trips [${tripIds}].`);
  }

  assert.equal(
    photos
      .map(({ id }) => id)
      .sort()
      .join(),
    conferences
      .flatMap(({ photoPaths }) => photoPaths.map(getPhotoId))
      .sort()
      .join(),
    'The stored photos are not those that the checks list.',
  );

  // The loads of the set-up have numbers from 900.
  for (const records of [documents, loads.filter(({ number }) => number < 900)]) {
    const numbers = records.map(({ number }) => number).sort((first, second) => first - second);
    assert.ok(
      numbers.every((number, index) => number === index + 1),
      `The numbers [${numbers}] have a gap or a repeat.`,
    );
  }
}
