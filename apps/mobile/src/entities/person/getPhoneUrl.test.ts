import { getPhoneUrl } from './getPhoneUrl';

test.each([
  ['(19) 99555-0101', 'tel:19995550101'],
  ['+55 (19) 5555-0101', 'tel:+551955550101'],
  ['(19) 5555-0101 / 5555-0102', 'tel:1955550101'],
  ['Ana: 19 5555.0101 ramal 22', 'tel:1955550101'],
  ['ramal 22', null],
])('the URL of "%s" is %s', (phone, expectedUrl) => {
  expect(getPhoneUrl(phone)).toBe(expectedUrl);
});
