import { HttpError } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import type { Mail, Mailer } from './Mailer';

export function requireMailer({ mailer }: ServerContext): Mailer {
  if (!mailer) {
    throw new HttpError(
      503,
      'mail_unavailable',
      'Email is unavailable on this Gigtill server.',
    );
  }
  return mailer;
}

/** Sends a mail that a user is waiting for. Throws a 503 if there is no mailer or it fails. */
export async function sendRequestedMail(
  context: ServerContext,
  mail: Mail,
): Promise<void> {
  const mailer = requireMailer(context);
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    // The message of an SMTP error quotes the recipient's address, so only its codes are logged.
    const { code, responseCode } = error as Record<string, unknown>;
    context.logger.warn({ code, responseCode }, 'Mail delivery failed');
    throw new HttpError(
      503,
      'mail_failed',
      'The email couldn’t be sent. Please try again soon.',
    );
  }
}
