import { once } from 'node:events';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { createSmtpTransport } from '../../apps/functions/src/gateways/mail/createSmtpTransport';
import { LOOPBACK_HOST } from '../../dev/environment';
import { addCleanup } from './cleanups';

/**
 * Starts a real SMTP server on a free port for the current test. `beforeAccept` runs when a message has
 * arrived; when it throws, the server refuses the message with the error's text.
 */
export async function startSmtpServer(beforeAccept: () => unknown = () => undefined) {
  const messages: (ParsedMail & { recipients: string[] })[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, reply) {
      simpleParser(stream, { skipImageLinks: true })
        .then(async (message) => {
          await beforeAccept();
          messages.push({ ...message, recipients: envelope.rcptTo.map(({ address }) => address) });
        })
        .then(() => reply(), reply);
    },
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  addCleanup(() => new Promise((resolve) => server.close(resolve)));

  const { port } = server.server.address();
  const settings = { host: LOOPBACK_HOST, port, senderAddress: 'no-reply@eixo.test', requireTls: false };
  return { messages, mailTransport: createSmtpTransport(() => settings) };
}
