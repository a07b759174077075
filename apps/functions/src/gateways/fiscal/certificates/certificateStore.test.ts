import { decryptCredentials, encryptCredentials } from './certificateStore';

const CREDENTIALS = { privateKeyPem: 'key', certificatePem: 'certificate', chainPem: '' };
const encryptedCredentials = encryptCredentials(CREDENTIALS, 'secret', 'company');

test('decrypts with the same secret and company', () => {
  expect(decryptCredentials(encryptedCredentials, 'secret', 'company')).toEqual(CREDENTIALS);
});

test.each([
  ['another secret', 'rotated', 'company'],
  ['another company', 'secret', 'other'],
])('does not decrypt with %s', (_title, secret, companyId) => {
  expect(() => decryptCredentials(encryptedCredentials, secret, companyId)).toThrow(
    'sefaz.certificateUnreadable',
  );
});

test('refuses to encrypt with an empty secret', () => {
  expect(() => encryptCredentials(CREDENTIALS, '', 'company')).toThrow('CERTIFICATE_SECRET is empty');
});
