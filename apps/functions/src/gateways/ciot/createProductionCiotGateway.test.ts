import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import { createServer, globalAgent } from 'node:https';
import { json as readJson } from 'node:stream/consumers';

import forge from 'node-forge';

import { createProductionCiotGateway } from './createProductionCiotGateway';

const REQUEST = {
  companyId: 'company',
  idempotencyKey: 'key-1',
  operation: { reference: 'T-0001', freightCents: 500_000 },
};

function createLoopbackCertificate(): { key: string; cert: string } {
  const key = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey.export({
    type: 'pkcs1',
    format: 'pem',
  });
  const privateKey = forge.pki.privateKeyFromPem(key);
  const certificate = forge.pki.createCertificate();
  const name = [{ name: 'commonName', value: 'CIOT test server' }];
  certificate.publicKey = forge.pki.setRsaPublicKey(privateKey.n, privateKey.e);
  certificate.serialNumber = '01';
  certificate.validity.notBefore = new Date(Date.now() - 60_000);
  certificate.validity.notAfter = new Date(Date.now() + 3_600_000);
  certificate.setSubject(name);
  certificate.setIssuer(name);
  certificate.setExtensions([{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }]);
  certificate.sign(privateKey, forge.md.sha256.create());
  return { key, cert: forge.pki.certificateToPem(certificate) };
}

const credentials = createLoopbackCertificate();
let receivedRequests: object[];
let respond: (response: ServerResponse) => void;
const server = createServer(credentials, async (request, response) => {
  const { method, url, headers } = request;
  receivedRequests.push({ method, url, headers, body: await readJson(request) });
  respond(response);
});

const getBaseUrl = (protocol = 'https') => `${protocol}://127.0.0.1:${server.address().port}/v1/`;
const requestCode = (baseUrl = getBaseUrl()) =>
  createProductionCiotGateway(() => ({ baseUrl, token: 'secret' })).requestCode(REQUEST);

function respondWith(statusCode: number, body: string, headers = {}): void {
  respond = (response) => response.writeHead(statusCode, headers).end(body);
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => {
  receivedRequests = [];
  globalAgent.options.ca = credentials.cert;
});
afterAll(() => {
  delete globalAgent.options.ca;
  server.closeAllConnections();
  server.close();
});

test('the operation is posted with the token and the idempotency key', async () => {
  respondWith(201, '{"code":"123456789012/ab12"}');
  expect(await requestCode()).toEqual({ status: 'granted', code: '123456789012AB12' });
  expect(receivedRequests).toMatchObject([
    {
      method: 'POST',
      url: '/v1/operations',
      headers: {
        authorization: 'Bearer secret',
        'idempotency-key': 'key-1',
        'content-type': 'application/json',
      },
      body: REQUEST.operation,
    },
  ]);
});

test('status 422 is a refusal with its reason', async () => {
  respondWith(422, '{"reason":"RNTRC inativo"}');
  expect(await requestCode()).toEqual({ status: 'refused', reason: 'RNTRC inativo' });
});

test('status 401 reports the credentials', async () => {
  respondWith(401, '');
  await expect(requestCode()).rejects.toMatchObject({ code: 'trips.ciotCredentialsRejected' });
});

test.each([
  [503, ''],
  [200, '<html>Maintenance</html>'],
  [200, '{"code":"123"}'],
])('status %d with the body %j grants no code', async (statusCode, body) => {
  respondWith(statusCode, body);
  expect(await requestCode()).toMatchObject({ status: 'unavailable' });
});

test('a redirect is not followed', async () => {
  respondWith(307, '', { Location: '/elsewhere' });
  expect(await requestCode()).toMatchObject({ status: 'unavailable' });
  expect(receivedRequests).toHaveLength(1);
});

test('a dropped connection leaves the result unknown', async () => {
  respond = (response) => response.destroy();
  expect(await requestCode()).toMatchObject({ status: 'unavailable' });
});

test('a server with an untrusted certificate receives nothing', async () => {
  delete globalAgent.options.ca;
  expect(await requestCode()).toMatchObject({ status: 'unavailable' });
  expect(receivedRequests).toEqual([]);
});

test.each([
  ['an empty', () => ''],
  ['a plain HTTP', () => getBaseUrl('http')],
])('%s address counts as not configured', async (_description, getAddress) => {
  await expect(requestCode(getAddress())).rejects.toMatchObject({ code: 'trips.ciotNotConfigured' });
});
