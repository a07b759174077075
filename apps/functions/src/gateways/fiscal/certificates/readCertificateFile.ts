import { X509Certificate } from 'node:crypto';

import { DomainError, type FiscalSettings } from '@eixo/domain';
import forge from 'node-forge';

/** The ICP-Brasil `otherName` that holds the holder's CNPJ. */
const CNPJ_OID = '2.16.76.1.3.3';
const OTHER_NAME_TYPE = 0;

export interface Credentials {
  privateKeyPem: string;
  certificatePem: string;
  /** The file's other certificates, which the TLS handshake presents after the holder's. */
  chainPem: string;
}

export interface CertificateFile {
  credentials: Credentials;
  details: NonNullable<FiscalSettings['certificate']>;
  validFrom: Date;
}

interface AlternativeNames {
  altNames: { type: number; value: forge.asn1.Asn1[] }[];
}

/** Opens an A1 certificate. It uses node-forge because OpenSSL 3 refuses the RC2 cipher of many such files. */
export function readCertificateFile(fileBase64: string, password: string): CertificateFile {
  const bags = openPkcs12(fileBase64, password).safeContents.flatMap(({ safeBags }) => safeBags);
  const privateKey = bags.find(({ key }) => key)?.key;
  const certificates = bags.flatMap(({ cert }) => cert ?? []);
  const certificate = certificates.find(
    ({ publicKey }) => privateKey && (publicKey as forge.pki.rsa.PublicKey).n.equals(privateKey.n),
  );
  if (!privateKey || !certificate) throw new DomainError('sefaz.invalidCertificate');

  const taxId = findCnpj(certificate);
  if (!taxId) throw new DomainError('sefaz.certificateWithoutCnpj');
  const certificatePem = forge.pki.certificateToPem(certificate);
  const commonName = String(new X509Certificate(certificatePem).toLegacyObject().subject.CN ?? '');
  const chain = certificates.filter((other) => other !== certificate);
  return {
    credentials: {
      privateKeyPem: forge.pki.privateKeyToPem(privateKey),
      certificatePem,
      chainPem: chain.map((other) => forge.pki.certificateToPem(other)).join(''),
    },
    details: {
      holderName: commonName.replace(`:${taxId}`, ''),
      taxId,
      expiresAt: certificate.validity.notAfter.toISOString(),
    },
    validFrom: certificate.validity.notBefore,
  };
}

function openPkcs12(fileBase64: string, password: string): forge.pkcs12.Pkcs12Pfx {
  try {
    return decryptPkcs12(forge.asn1.fromDer(forge.util.decode64(fileBase64)), password);
  } catch (error) {
    throw new DomainError(
      isWrongPassword(error) ? 'sefaz.wrongCertificatePassword' : 'sefaz.invalidCertificate',
    );
  }
}

function decryptPkcs12(file: forge.asn1.Asn1, password: string): forge.pkcs12.Pkcs12Pfx {
  try {
    return forge.pkcs12.pkcs12FromAsn1(file, password);
  } catch (error) {
    if (isWrongPassword(error)) throw error;
    // An AES file takes the password as UTF-16 for its MAC and as UTF-8 for its content, but node-forge uses one
    // string for both. The MAC has passed, so an accented password is retried as UTF-8 without it.
    const fileWithoutMac = { ...file, value: (file.value as forge.asn1.Asn1[]).slice(0, 2) };
    return forge.pkcs12.pkcs12FromAsn1(fileWithoutMac, forge.util.encodeUtf8(password));
  }
}

/** node-forge has no error codes. */
function isWrongPassword(error: unknown): boolean {
  return /MAC could not be verified/.test((error as Error).message);
}

function findCnpj(certificate: forge.pki.Certificate): string | undefined {
  const extension = certificate.getExtension('subjectAltName') as AlternativeNames | undefined;
  const otherName = extension?.altNames.find(
    ({ type, value: [oid] }) =>
      type === OTHER_NAME_TYPE &&
      forge.asn1.derToOid(forge.util.createBuffer(String(oid?.value))) === CNPJ_OID,
  );
  const [content] = (otherName?.value[1]?.value ?? []) as forge.asn1.Asn1[];
  return content && String(content.value);
}
