import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

import { DomainError } from '@eixo/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { Credentials } from './readCertificateFile';

const CIPHER = 'aes-256-gcm';
const CIPHER_OPTIONS = { authTagLength: 16 };

export interface EncryptedCredentials {
  nonce: Buffer;
  ciphertext: Buffer;
  authTag: Buffer;
}

/** No rule matches this collection, so no client reads or writes it. */
export function getCertificateReference(firestore: Firestore, companyId: string): DocumentReference {
  return firestore.collection('fiscalCertificates').doc(companyId);
}

/** Each company has its own key, so one company's ciphertext does not decrypt as another's. */
function deriveKey(secret: string, companyId: string): Buffer {
  if (secret === '') throw new Error('CERTIFICATE_SECRET is empty');
  return Buffer.from(hkdfSync('sha256', secret, companyId, 'fiscalCertificates', 32));
}

export function encryptCredentials(
  credentials: Credentials,
  secret: string,
  companyId: string,
): EncryptedCredentials {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, deriveKey(secret, companyId), nonce, CIPHER_OPTIONS);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(credentials)), cipher.final()]);
  return { nonce, ciphertext, authTag: cipher.getAuthTag() };
}

export function decryptCredentials(
  { nonce, ciphertext, authTag }: EncryptedCredentials,
  secret: string,
  companyId: string,
): Credentials {
  const decipher = createDecipheriv(CIPHER, deriveKey(secret, companyId), nonce, CIPHER_OPTIONS);
  decipher.setAuthTag(authTag);
  try {
    return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString());
  } catch {
    throw new DomainError('sefaz.certificateUnreadable');
  }
}
