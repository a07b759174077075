import { unzipSync } from 'fflate';

import { buildMonthArchive } from '@/features/taxDocuments/model/monthArchive';

import { TestCompany } from '../support/testCompany';
import { openWorkspace } from '../support/testPhone';

test('a month of several request batches is exported whole, through the rules', async () => {
  const company = await TestCompany.create();
  const accessKeys = Array.from({ length: 35 }, (_, index) => String(index).padStart(44, '0'));
  await Promise.all(
    accessKeys.map(async (accessKey) => {
      const { id } = await company.add('taxDocuments', { accessKey, issuedDate: '2026-12-31' });
      await company.add('taxDocumentContents', { id });
    }),
  );
  const workspace = await openWorkspace(company.manager);

  const { content } = await buildMonthArchive(workspace, '2026-12-01', jest.fn());

  expect(Object.keys(unzipSync(content)).sort()).toEqual(accessKeys.map((key) => `cte/${key}-cte.xml`));
});
