import type { Mail, Mailer } from '../../server/mail/Mailer';

interface FakeMailer extends Mailer {
  sentMails: Mail[];
}

export function createFakeMailer(onSend?: (mail: Mail) => void): FakeMailer {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    async sendMail(mail) {
      sentMails.push(mail);
      onSend?.(mail);
    },
  };
}
