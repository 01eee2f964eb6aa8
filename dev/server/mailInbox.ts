import { once } from 'node:events';
import type { RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailInbox {
  smtpUrl: string;
  /** Oldest first. */
  mails: Mail[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailInbox(onMail?: (mail: Mail) => void): Promise<MailInbox> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          const mail = {
            to: session.envelope.rcptTo.map(({ address }) => address).join(', '),
            subject,
            text,
          };
          mails.push(mail);
          onMail?.(mail);
          done();
        }, done);
    },
  });
  const server = smtp.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mails,
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}

/** Plain text that reloads itself, newest mail first. */
export function inboxPage({ mails }: MailInbox): RequestListener {
  return (_request, response) => {
    const shown = mails.map(({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`).reverse();
    response.writeHead(200, { 'Content-Type': 'text/plain; charset=utf-8', Refresh: '3' });
    response.end(
      ['Rowlark dev inbox\n', ...(shown.length > 0 ? shown : ['No mail yet.'])].join(`\n${'─'.repeat(60)}\n`),
    );
  };
}
