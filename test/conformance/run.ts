import path from 'node:path';

import { checkDocuments } from './checkDocuments';
import { checkInvoices } from './checkInvoices';

const PRINTED_FAILURE_COUNT = 10;

async function runConformanceChecks(referenceDirectory: string): Promise<void> {
  const results = [
    await checkInvoices(path.join(referenceDirectory, 'nfe')),
    ...(await checkDocuments(path.join(referenceDirectory, 'schemas'))),
  ];
  for (const { name, checkedCount, failures } of results) {
    console.log(`${failures.length === 0 ? 'PASS' : 'FAIL'} ${String(checkedCount).padStart(4)}  ${name}`);
    for (const failure of failures.slice(0, PRINTED_FAILURE_COUNT)) console.log(`       ${failure}`);
  }
  process.exitCode = results.some(({ failures }) => failures.length > 0) ? 1 : 0;
}

const [referenceDirectory] = process.argv.slice(2);
if (referenceDirectory) {
  void runConformanceChecks(referenceDirectory);
} else {
  console.error('Usage: npm run test:conformance -- <directory with schemas/cte, schemas/mdfe and nfe>');
  process.exitCode = 2;
}
