import { buildInvoiceKey } from '../../../../dev/seed/recordBuilders';
import { formatAccessKey } from '../core';
import { classifyScan, createScanDebouncer } from './scans';

const [SCANNED_KEY, EXPECTED_KEY, OTHER_KEY] = [1, 2, 3].map(buildInvoiceKey);

test.each([
  [EXPECTED_KEY, { outcome: 'matched', key: EXPECTED_KEY }],
  [formatAccessKey(EXPECTED_KEY), { outcome: 'matched', key: EXPECTED_KEY }],
  [`https://sefaz.example/qr?p=${EXPECTED_KEY}|2|1`, { outcome: 'matched', key: EXPECTED_KEY }],
  [SCANNED_KEY, { outcome: 'repeated', key: SCANNED_KEY }],
  [OTHER_KEY, { outcome: 'unknown', key: OTHER_KEY }],
  ['1'.repeat(44), { outcome: 'unknown', key: '1'.repeat(44) }],
  ['7891234567895', { outcome: 'notAKey' }],
])('classifyScan reads %s', (text, expectedResult) => {
  expect(classifyScan(text, [SCANNED_KEY, EXPECTED_KEY], [SCANNED_KEY])).toEqual(expectedResult);
});

test('two barcodes reported 30 times a second for 10 seconds count once each', () => {
  const isNewScan = createScanDebouncer();
  const frames = Array.from({ length: 300 }, (_, index) => (index % 2 ? 'second' : 'first'));
  expect(frames.filter((text, index) => isNewScan(text, index * 33))).toEqual(['first', 'second']);
});

test('a barcode counts again after it has left the view', () => {
  const isNewScan = createScanDebouncer();
  expect([isNewScan('key', 0), isNewScan('key', 2_000)]).toEqual([true, true]);
});
