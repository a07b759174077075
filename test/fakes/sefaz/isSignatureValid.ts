import { SignedXml } from 'xml-crypto';

/** Whether the holder of `certificatePem` signed `xml`, and the signed element is unchanged. */
export function isSignatureValid(xml: string, certificatePem: string): boolean {
  const signatureXml = /<Signature .*<\/Signature>/s.exec(xml)?.[0];
  if (!signatureXml) return false;
  const signature = new SignedXml({ publicCert: certificatePem });
  try {
    signature.loadSignature(signatureXml);
    return signature.checkSignature(xml);
  } catch {
    return false;
  }
}
