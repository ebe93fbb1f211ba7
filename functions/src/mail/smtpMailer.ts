import { createTransport } from 'nodemailer';

import type { Mailer } from '../context';

/** Below the client's request timeout, so that a stalled SMTP server is reported as a failure. */
const SMTP_TIMEOUT_MS = 10_000;

export interface SmtpSettings {
  host: string;
  port: number;
  /** Null for a server that takes mail without a login. A login is only ever sent over TLS. */
  credentials: { user: string; pass: string } | null;
  from: string;
}

/** `getSettings` runs for each message, since secrets have no value until a request arrives. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async sendMail({ to, subject, text }) {
      const { host, port, credentials, from } = getSettings();
      const transport = createTransport({
        host,
        port,
        secure: port === 465,
        requireTLS: credentials !== null,
        auth: credentials ?? undefined,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ from, to, subject, text });
    },
  };
}
