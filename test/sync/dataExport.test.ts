import { randomBytes, randomUUID } from 'node:crypto';

import { COLLECTION_NAMES } from '@eixo/domain';
import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'papaparse';

import { CompanyExport } from '@/features/dataExport/model/CompanyExport';

import { adminFirestore } from '../../dev/admin';
import { buildRecord } from '../../dev/seed/recordBuilders';
import { writeRecords } from '../../dev/seed/writeRecords';
import { callFunctionAs } from '../support/callFunctionAs';
import { TestCompany } from '../support/testCompany';
import { openWorkspace } from '../support/testPhone';

/** Resolves to the files of each archive. */
async function exportCompany(company: TestCompany, options = {}) {
  const archives: Record<string, Uint8Array>[] = [];
  await new CompanyExport(await openWorkspace(company.manager), {
    locale: 'en',
    signal: new AbortController().signal,
    onProgress: () => {},
    onArchive: async (bytes) => void archives.push(unzipSync(bytes)),
    ...options,
  }).run();
  return archives;
}

/** Stores only the fields that the export handles specially. */
async function addDocument(company: TestCompany, collection: string, fields: object) {
  const id = randomUUID();
  await adminFirestore
    .collection(collection)
    .doc(id)
    .set({ id, companyId: company.id, updatedAt: new Date(), ...fields });
  return id;
}

const addPhoto = (company: TestCompany, jpeg: Buffer) =>
  addDocument(company, 'photos', { parentCollection: 'conferences', parentId: 'check', jpeg });

test('the archive has every collection, the XML and the photos', async () => {
  const company = await TestCompany.create();
  const documentId = await addDocument(company, 'taxDocumentContents', { xml: '<cteProc>São</cteProc>' });
  const photoId = await addPhoto(company, Buffer.from([0xff, 0xd8, 0x01]));

  const [files] = await exportCompany(company);

  const tablePaths = COLLECTION_NAMES.filter((name) => name !== 'photos').flatMap((name) => [
    `json/${name}.json`,
    `csv/${name}.csv`,
  ]);
  expect(Object.keys(files)).toEqual(expect.arrayContaining(tablePaths));
  expect(strFromU8(files[`xml/${documentId}.xml`])).toBe('<cteProc>São</cteProc>');
  expect([...files[`photos/conferences/check/${photoId}.jpg`]]).toEqual([0xff, 0xd8, 0x01]);
});

test("a table holds every page of the company's records, without deleted or foreign ones", async () => {
  const company = await TestCompany.create();
  const customers = Array.from({ length: 205 }, () => buildRecord('customers', company.id));
  await writeRecords({ customers: [...customers, buildRecord('customers', randomUUID())] });
  await callFunctionAs(company.manager, 'deleteRecord', { collection: 'customers', id: customers.pop().id });

  const [files] = await exportCompany(company);

  const expectedRecords = customers.sort((first, second) => (first.id < second.id ? -1 : 1));
  expect(JSON.parse(strFromU8(files['json/customers.json']))).toEqual(expectedRecords);
});

test('a name that looks like a formula stays text in the CSV', async () => {
  const company = await TestCompany.create();
  await company.add('customers', { name: '=1+1, "Aurora"' });

  const [files] = await exportCompany(company);

  const { data } = parse(strFromU8(files['csv/customers.csv']), { header: true, skipEmptyLines: true });
  expect(data).toMatchObject([{ name: `'=1+1, "Aurora"` }]);
});

test('photos beyond the archive size continue in further archives', async () => {
  const company = await TestCompany.create();
  await Promise.all([1, 2, 3].map(() => addPhoto(company, Buffer.alloc(60_000))));

  const archives = await exportCompany(company, { maxArchiveBytes: 100_000 });

  const photoCounts = archives.map(
    (files) => Object.keys(files).filter((path) => path.endsWith('.jpg')).length,
  );
  expect(photoCounts).toEqual([2, 1]);
});

test('XML files beyond the archive size continue in a further archive, which has their whole table', async () => {
  const company = await TestCompany.create();
  const xml = randomBytes(60_000).toString('base64');
  await Promise.all([1, 2, 3].map(() => addDocument(company, 'taxDocumentContents', { xml })));

  const archives = await exportCompany(company, { maxArchiveBytes: 100_000 });

  expect(archives.map((files) => Object.keys(files).filter((path) => path.endsWith('.xml')).length)).toEqual([
    2, 1,
  ]);
  expect(JSON.parse(strFromU8(archives[1]['json/taxDocumentContents.json']))).toHaveLength(3);
});
