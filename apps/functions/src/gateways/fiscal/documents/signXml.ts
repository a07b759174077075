import { SignedXml } from 'xml-crypto';

import type { Credentials } from '../certificates/readCertificateFile';

const CANONICAL_XML = 'http://www.w3.org/TR/2001/REC-xml-c14n-20010315';
const XMLDSIG = 'http://www.w3.org/2000/09/xmldsig#';

/** Appends to the root of `xml` the signature of `elementName`, with the algorithms that the layouts fix. */
export function signXml(xml: string, elementName: string, credentials: Credentials): string {
  const signature = new SignedXml({
    privateKey: credentials.privateKeyPem,
    publicCert: credentials.certificatePem,
    canonicalizationAlgorithm: CANONICAL_XML,
    signatureAlgorithm: `${XMLDSIG}rsa-sha1`,
  });
  signature.addReference({
    xpath: `/*/*[local-name()='${elementName}']`,
    transforms: [`${XMLDSIG}enveloped-signature`, CANONICAL_XML],
    digestAlgorithm: `${XMLDSIG}sha1`,
  });
  signature.computeSignature(xml);
  return signature.getSignedXml();
}
