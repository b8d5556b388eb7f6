import { createTransport } from 'nodemailer';
import type { SmtpSettings } from '../configuration';
import type { Mailer } from './Mailer';

// A user waits for the response, and the defaults are minutes long.
const TIMEOUT_MS = 10_000;

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
