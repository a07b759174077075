import { buildInvoiceKey } from '../../../../dev/seed/recordBuilders';
import { submitConferenceRequestSchema } from './recordConference';

const REQUEST = {
  id: 'check',
  loadId: 'load',
  stage: 'loading',
  scannedKeys: [],
  volumesCounted: 10,
  result: 'ok',
  note: '',
  receiverName: '',
  photoPaths: [],
  checkedAt: '2027-01-11T12:00:00.000Z',
};

describe.each([
  [
    'conferences.tooManyKeys',
    4_000,
    (length) => ({ scannedKeys: Array.from({ length }, (_, index) => buildInvoiceKey(index + 1)) }),
  ],
  [
    'common.tooManyPhotos',
    10,
    (length) => ({ photoPaths: Array.from({ length }, (_, index) => `photos/${index}`) }),
  ],
  ['common.noteTooLong', 2_000, (length) => ({ note: 'x'.repeat(length) })],
  ['common.nameTooLong', 200, (length) => ({ receiverName: 'x'.repeat(length) })],
  ['common.quantityTooLarge', 100_000_000, (volumesCounted) => ({ volumesCounted })],
])('a check with the limit behind %s', (code, limit, buildFields) => {
  const getErrorCode = (count: number) =>
    submitConferenceRequestSchema.safeParse({ ...REQUEST, ...buildFields(count) }).error?.issues[0].message;

  test(`accepts ${limit}`, () => expect(getErrorCode(limit)).toBeUndefined());
  test(`refuses ${limit + 1}`, () => expect(getErrorCode(limit + 1)).toBe(code));
});
