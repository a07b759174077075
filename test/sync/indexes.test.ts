import { CACHED_COLLECTIONS } from '@/shared/database';

import { adminFirestore } from '../../dev/admin';
import { findMissingIndex, recordedQueries } from '../support/indexCheck';
import { TestCompany } from '../support/testCompany';
import { openWorkspace } from '../support/testPhone';

// After every emulator test, the Jest set-up checks the recorded queries. These tests show that the check sees them.

test("the sync's queries on every cached collection have an index", async () => {
  await openWorkspace((await TestCompany.create()).manager);

  const indexedCollections = recordedQueries
    .filter((query) => !findMissingIndex(query))
    .map(({ from }) => from[0].collectionId);

  expect(new Set(indexedCollections)).toEqual(new Set(CACHED_COLLECTIONS));
});

test('a server query without an index is reported', async () => {
  await adminFirestore
    .collection('loads')
    .where('companyId', '==', 'company')
    .where('weightKg', '>', 1)
    .get();

  expect(recordedQueries.splice(0).map(findMissingIndex)).toEqual(['loads: companyId, weightKg ASCENDING']);
});
