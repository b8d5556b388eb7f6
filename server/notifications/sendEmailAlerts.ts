import { sql } from 'kysely';
import type {
  Notification,
  NotificationKind,
} from '../../model/notifications/notification';
import { HttpError } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import { sendRequestedMail } from '../mail/sendRequestedMail';
import { findConnectedUsers } from '../realtime/presence';
import type { ServerContext } from '../ServerContext';

const EMAILED_KINDS: NotificationKind[] = ['fillRequest', 'showInvitation'];

const ALERTS_PER_RECIPIENT: RateLimit = {
  name: 'email-alert',
  maxCount: 10,
  windowSeconds: 3_600,
};

async function sendAlert(
  context: ServerContext,
  email: string,
  { title, body }: Notification,
): Promise<void> {
  const paragraphs = [
    `${title}\n${body}`,
    'Open Gigtill to accept or decline.',
    'To stop these emails, turn off Email alerts in Gigtill’s Settings.',
  ];
  try {
    await context.rateLimiter.countUse(ALERTS_PER_RECIPIENT, email);
    await sendRequestedMail(context, {
      to: email,
      subject: title,
      text: paragraphs.join('\n\n'),
    });
  } catch (error) {
    // A rate limit or a failed delivery skips this alert only. The notification is still in the app.
    if (!(error instanceof HttpError)) {
      throw error;
    }
  }
}

/** Emails the fill requests and invitations among `notifications` to recipients with no live connection. */
export async function sendEmailAlerts(
  context: ServerContext,
  notifications: Notification[],
): Promise<void> {
  const alerts = notifications.filter(({ kind }) =>
    EMAILED_KINDS.includes(kind),
  );
  if (!context.mailer || alerts.length === 0) {
    return;
  }
  const userIds = alerts.map(alert => alert.ownerId);
  const connectedIds = await findConnectedUsers(context.sockets, userIds);
  const accounts = await context.database
    .selectFrom('accounts')
    .innerJoin('users', 'users.id', 'accounts.id')
    .select(['accounts.id', 'email'])
    .where('accounts.id', '=', sql<string>`ANY(${userIds}::text[])`)
    .where('isEmailVerified', '=', true)
    .where('hasEmailAlerts', '=', true)
    .execute();
  const emailsByUserId = new Map(accounts.map(({ id, email }) => [id, email]));

  for (const alert of alerts) {
    const email = emailsByUserId.get(alert.ownerId);
    if (email && !connectedIds.has(alert.ownerId)) {
      await sendAlert(context, email, alert);
    }
  }
}
