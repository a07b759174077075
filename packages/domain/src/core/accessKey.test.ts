import {
  extractAccessKey,
  formatAccessKey,
  getAccessKeyNumber,
  hasValidAccessKeyCheckDigit,
  isAccessKey,
} from './accessKey';

const KEY = '35270111222333000181550010000001231102030402';
const LETTERED_KEY = '35260712ABC34501DE35550010000001231102030403';

test.each([
  KEY,
  LETTERED_KEY,
  '35270111222333000181550010000000081102030400',
  '35270111222333000181550010000000011102030400',
])('%s has a valid check digit', (key) => {
  expect(hasValidAccessKeyCheckDigit(key)).toBe(true);
});

test('any 44 digits are an access key, whatever the check digit', () => {
  expect(isAccessKey(`${KEY.slice(0, -1)}3`)).toBe(true);
});

test('a lettered key with a wrong check digit is not an access key', () => {
  expect(isAccessKey(`${LETTERED_KEY.slice(0, -1)}9`)).toBe(false);
});

test.each([
  ['groups of four', formatAccessKey(KEY), KEY],
  ['a trailing line break', `${KEY}\r\n`, KEY],
  ['lower case', LETTERED_KEY.toLowerCase(), LETTERED_KEY],
  ['an XML id', `NFe${KEY}`, KEY],
  ['a CT-e QR code', `https://example.test/qrcode?chCTe=${KEY}&tpAmb=1`, KEY],
  ['an NFC-e QR code', `https://example.test/qrcode?p=${KEY}|2|1`, KEY],
  ['43 digits', KEY.slice(1), null],
  ['45 digits', `${KEY}1`, null],
  ['a product barcode', '7891234567895', null],
])('extractAccessKey reads %s', (_description, text, expected) => {
  expect(extractAccessKey(text)).toBe(expected);
});

test('getAccessKeyNumber reads the invoice number', () => {
  expect(getAccessKeyNumber(KEY)).toBe(123);
});
