import { buildInvoiceKey } from '../../../../../../dev/seed/recordBuilders';
import { addDraftKey, createDraft, removeDraftKey } from './draft';

const VALID_KEY = buildInvoiceKey(871);
const MISTYPED_KEY = VALID_KEY.slice(0, -1) + ((Number(VALID_KEY.at(-1)) + 1) % 10);

test.each([
  ['a typed key with a wrong check digit is removed', MISTYPED_KEY, 'keyboard', []],
  ['a typed key with a right check digit stays', VALID_KEY, 'keyboard', [VALID_KEY]],
  ['a scanned key with a wrong check digit stays', MISTYPED_KEY, 'camera', [MISTYPED_KEY]],
  ['a key with a wrong check digit from a reader stays', MISTYPED_KEY, 'reader', [MISTYPED_KEY]],
] as const)('%s', (_name, key, source, expectedKeys) => {
  const draft = addDraftKey(createDraft('check', 'load', 'loading'), key, source);
  expect(removeDraftKey(draft, key).scannedKeys).toEqual(expectedKeys);
});

test('a draft takes its 4,000th key and refuses the next', () => {
  const scannedKeys = Array.from({ length: 3_999 }, (_, index) => buildInvoiceKey(1_000 + index));
  const fullDraft = addDraftKey(
    { ...createDraft('check', 'load', 'loading'), scannedKeys },
    VALID_KEY,
    'camera',
  );
  expect(() => addDraftKey(fullDraft, buildInvoiceKey(1), 'camera')).toThrow('conferences.tooManyKeys');
});
