import { DomainError } from '@eixo/domain';
import { createTransport } from 'nodemailer';

import type { MailTransport } from './MailTransport';

const SMTP_TIMEOUT_MS = 10_000;
const IMPLICIT_TLS_PORT = 465;

export interface SmtpSettings {
  host: string;
  port: number;
  senderAddress: string;
  requireTls: boolean;
  credentials?: { user: string; pass: string };
}

/** `getSettings` is called per message, because function secrets are readable only during a request. */
export function createSmtpTransport(getSettings: () => SmtpSettings): MailTransport {
  return {
    async send({ senderName, html, ...message }) {
      const settings = getSettings();
      if (settings.host === '') throw new DomainError('common.mailNotConfigured');

      const transporter = createTransport({
        host: settings.host,
        port: settings.port,
        secure: settings.port === IMPLICIT_TLS_PORT,
        requireTLS: settings.requireTls,
        auth: settings.credentials,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      const from = { name: senderName, address: settings.senderAddress };
      await transporter.sendMail({ ...message, from, html: html.markup }).catch((error: Error) => {
        throw new DomainError('common.mailFailed', { reason: error.message });
      });
    },
  };
}
