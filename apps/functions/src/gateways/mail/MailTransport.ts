import type { Html } from '@eixo/domain';

export interface MailMessage {
  to: string;
  /** Shown as the sender's name. The sender's address is a setting of the transport. */
  senderName: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: Html;
  /** `html` shows an attachment with `<img src="cid:…">`. */
  attachments?: { filename: string; content: Buffer; cid?: string }[];
}

export interface MailTransport {
  /** Resolves once the mail server has accepted the message. */
  send(message: MailMessage): Promise<void>;
}
