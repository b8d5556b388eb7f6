import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { createInterface } from 'node:readline';
import type { Mailer } from '../../../server/mail/Mailer';
import { createSmtpMailer } from '../../../server/mail/smtpMailer';

const MAIL = {
  to: 'dana@example.com',
  subject: 'Friday',
  text: 'See you at 8.',
};

let receivedLines: string[];
let mailer: Mailer;

/** Speaks enough SMTP to take a message. It refuses the recipient nobody@example.com. */
function serveSmtp(socket: Socket) {
  let isReadingMessage = false;
  socket.write('220 mock\r\n');
  createInterface(socket).on('line', line => {
    receivedLines.push(line);
    if (line === 'DATA') {
      isReadingMessage = true;
      socket.write('354 Continue\r\n');
    } else if (line === 'RCPT TO:<nobody@example.com>') {
      socket.write('550 No such user\r\n');
    } else if (!isReadingMessage || line === '.') {
      isReadingMessage = false;
      socket.write('250 OK\r\n');
    }
  });
}

const smtpServer = createServer(serveSmtp);

beforeAll(async () => {
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const { port } = smtpServer.address() as AddressInfo;
  mailer = createSmtpMailer({
    url: `smtp://127.0.0.1:${port}`,
    from: 'Gigtill <mail@example.com>',
  });
});
beforeEach(() => {
  receivedLines = [];
});
afterAll(() => once(smtpServer.close(), 'close'));

test('a mail reaches the SMTP server with its envelope, subject and text', async () => {
  await mailer.sendMail(MAIL);

  expect(receivedLines).toEqual(
    expect.arrayContaining([
      'MAIL FROM:<mail@example.com>',
      'RCPT TO:<dana@example.com>',
      'Subject: Friday',
      'See you at 8.',
    ]),
  );
});

test('a line break in the subject adds no header', async () => {
  await mailer.sendMail({
    ...MAIL,
    subject: 'Friday\r\nBcc: theo@example.com',
  });

  expect(receivedLines).toContain('Subject: Friday Bcc: theo@example.com');
});

test('a refused recipient rejects', async () => {
  await expect(
    mailer.sendMail({ ...MAIL, to: 'nobody@example.com' }),
  ).rejects.toMatchObject({ responseCode: 550 });
});
