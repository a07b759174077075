import { buildInvoiceKey } from '../../../../../../dev/seed/recordBuilders';
import { addDraftKey, createDraft, removeDraftKey } from './draft';

const VALID_KEY = buildInvoiceKey(871);
const MISTYPED_KEY = VALID_KEY.slice(0, -1) + ((Number(VALID_KEY.at(-1)) + 1) % 10);

test.each([
  ['a typed key with a wrong check digit is removed', MISTYPED_KEY, 'keyboard', []],
  ['a typed key with a right check digit stays', VALID_KEY, 'keyboard', [VALID_KEY]],
  ['a scanned key with a wrong check digit stays', MISTYPED_KEY, 'camera', [MISTYPED_KEY]],
] as const)('%s', (_name, key, source, expectedKeys) => {
  const draft = addDraftKey(createDraft('check', 'load', 'loading'), key, source);
  expect(removeDraftKey(draft, key).scannedKeys).toEqual(expectedKeys);
});
