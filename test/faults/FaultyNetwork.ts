import { once } from 'node:events';
import { createServer, type IncomingMessage, request as sendRequest, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { FUNCTIONS_REGION } from '@eixo/domain';

import { LOOPBACK_HOST, PORTS } from '../../dev/environment';
import { addCleanup } from '../support/cleanups';

export const NETWORK_FAULTS = ['dropRequest', 'loseReply', 'duplicateRequest'] as const;

/** A proxy between one phone and the Firestore and Functions emulators. */
export class FaultyNetwork {
  /** Applied once, to the next commit or callable request. */
  nextFault: (typeof NETWORK_FAULTS)[number] | null = null;
  private isConnected = true;
  private readonly server = createServer((request, response) => {
    this.forwardRequest(request, response).catch(() => response.destroy());
  });

  /** Resolves with the ports that the phone must use. */
  async start(): Promise<typeof PORTS> {
    await once(this.server.listen(0, LOOPBACK_HOST), 'listening');
    addCleanup(() => this.server.close().closeAllConnections());
    const { port } = this.server.address();
    return { ...PORTS, firestore: port, functions: port };
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    if (!isConnected) this.server.closeAllConnections();
  }

  private async forwardRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const body = await buffer(request);
    const isCallable = request.url.includes(`/${FUNCTIONS_REGION}/`);
    const fault = isCallable || request.url.includes(':commit') ? this.nextFault : null;
    if (fault) this.nextFault = null;
    if (!this.isConnected || fault === 'dropRequest') throw new Error('The request was dropped.');

    const callEmulator = async (): Promise<IncomingMessage> => {
      const { method, url: path, headers } = request;
      const upstream = sendRequest({
        host: LOOPBACK_HOST,
        port: isCallable ? PORTS.functions : PORTS.firestore,
        method,
        path,
        headers,
        agent: false,
      });
      return (await once(upstream.end(body), 'response'))[0];
    };
    if (fault === 'duplicateRequest') await buffer(await callEmulator());
    const reply = await callEmulator();
    if (fault === 'loseReply') {
      await buffer(reply);
      throw new Error('The reply was lost.');
    }

    response.writeHead(reply.statusCode, reply.headers).flushHeaders();
    response.on('close', () => reply.destroy());
    reply.on('error', () => response.destroy()).pipe(response);
  }
}
