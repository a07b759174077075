import { once } from 'node:events';
import type { IncomingMessage } from 'node:http';
import { request } from 'node:https';
import { text } from 'node:stream/consumers';
import { rootCertificates } from 'node:tls';
import { gzipSync } from 'node:zlib';

import type { Credentials } from '../certificates/readCertificateFile';
import { LAYOUTS, type ServiceName } from '../layouts';
import { getStateIbgeCode } from '../states';
import { wrapXml, XML_DECLARATION } from '../xml';
import type { Authority } from './endpoints';

export interface SoapRequest {
  url: string;
  authority: Authority;
  service: ServiceName;
  xml: string;
  credentials: Credentials;
  /** PEM certificates that are trusted in addition to Node's, which lack the ICP-Brasil roots. */
  trustedRoots: string;
  timeoutMs: number;
}

/** Posts a SOAP 1.2 request over mutual TLS. Rejects on a network or TLS failure and on a timeout. */
export async function postSoapRequest(
  soapRequest: SoapRequest,
): Promise<{ httpStatus: number; body: string }> {
  const { url, authority, service, credentials, trustedRoots, timeoutMs } = soapRequest;
  const { namespace, services } = LAYOUTS[authority.kind];
  const serviceNamespace = `${namespace}/wsdl/${services[service].name}`;
  const action = `${serviceNamespace}/${services[service].operation}`;

  const httpRequest = request(url, {
    method: 'POST',
    headers: { 'Content-Type': `application/soap+xml; charset=utf-8; action="${action}"` },
    key: credentials.privateKeyPem,
    cert: credentials.certificatePem + credentials.chainPem,
    ca: [...rootCertificates, trustedRoots],
    rejectUnauthorized: true,
    // A pooled connection that the authority has closed would look like a lost reply.
    agent: false,
    signal: AbortSignal.timeout(timeoutMs),
  });
  httpRequest.end(buildEnvelope(soapRequest, serviceNamespace));
  const [response] = (await once(httpRequest, 'response')) as [IncomingMessage];
  // Node reports a later failure on both objects; reading the response surfaces it.
  httpRequest.on('error', (error) => response.destroy(error));
  return { httpStatus: Number(response.statusCode), body: await text(response) };
}

function buildEnvelope({ authority, service, xml }: SoapRequest, serviceNamespace: string): string {
  const { prefix, version } = LAYOUTS[authority.kind];
  const hasHeader = authority.kind === 'manifest' && service !== 'reception';
  const header = { '@xmlns': serviceNamespace, cUF: getStateIbgeCode(authority.state), versaoDados: version };
  const envelope = wrapXml({
    'soap12:Envelope': {
      '@xmlns:soap12': 'http://www.w3.org/2003/05/soap-envelope',
      'soap12:Header': hasHeader ? { mdfeCabecMsg: header } : undefined,
      'soap12:Body': {
        [`${prefix}DadosMsg`]: {
          '@xmlns': serviceNamespace,
          '#text': service === 'reception' ? gzipSync(xml).toString('base64') : xml,
        },
      },
    },
  });
  return XML_DECLARATION + envelope;
}
