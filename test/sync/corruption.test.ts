import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { TestCompany } from '../support/testCompany';
import { createTestPhone, signInOnPhone, startSession, waitForWorkspace } from '../support/testPhone';

const SQLITE_PAGE_BYTES = 4096;
const DRAFT = { photoPaths: [], note: 'Unsent' };

/** Resolves with the workspace that opens after every cache page but the first was overwritten. */
async function reopenWithDamagedCache(company: TestCompany) {
  const phone = createTestPhone();
  await signInOnPhone(phone, company.manager);
  const session = startSession(phone);
  await (await waitForWorkspace(session)).outbox.saveDraft('draft', DRAFT);
  await session.stop();

  const cacheFile = path.join(phone.databaseDirectory, `cache-${company.manager.id}.db`);
  writeFileSync(cacheFile, readFileSync(cacheFile).fill(0xff, SQLITE_PAGE_BYTES));
  return waitForWorkspace(startSession(phone));
}

test('a corrupt cache is rebuilt from the server', async () => {
  const company = await TestCompany.create();
  const customer = await company.add('customers');

  const { cache } = await reopenWithDamagedCache(company);

  expect(await cache.listRecords('customers')).toEqual([customer]);
});

test('rebuilding the cache keeps unsent work', async () => {
  const { outbox } = await reopenWithDamagedCache(await TestCompany.create());

  expect(outbox.getDraft('draft')).toEqual(DRAFT);
});
