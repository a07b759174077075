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
  const commonName: string = certificate.subject.getField('CN')?.value ?? '';
  const chain = certificates.filter((other) => other !== certificate);
  return {
    credentials: {
      privateKeyPem: forge.pki.privateKeyToPem(privateKey),
      certificatePem: forge.pki.certificateToPem(certificate),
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
    return forge.pkcs12.pkcs12FromAsn1(forge.asn1.fromDer(forge.util.decode64(fileBase64)), password);
  } catch (error) {
    // node-forge has no error codes.
    const isWrongPassword = /password/i.test((error as Error).message);
    throw new DomainError(isWrongPassword ? 'sefaz.wrongCertificatePassword' : 'sefaz.invalidCertificate');
  }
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
