import { createTransport } from 'nodemailer';
import type { Config } from '../config.js';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

export function createSmtpMailer(config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>): Mailer | null {
  if (!config.SMTP_URL) return null;

  const transport = createTransport(config.SMTP_URL, { from: config.MAIL_FROM });
  return {
    async sendMail(message) {
      await transport.sendMail(message).catch(throwRedactedError);
    },
  };
}

// The original message quotes the SMTP reply, which can contain the recipient's address.
function throwRedactedError(error: {
  code?: string;
  command?: string;
  responseCode?: number;
}): never {
  const { code, command, responseCode } = error;
  throw new Error(`SMTP failure: code=${code} command=${command} responseCode=${responseCode}`);
}
