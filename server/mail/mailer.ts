import { createTransport } from 'nodemailer';

// Shorter than the app's own wait, so that the user hears that it was the mail that failed.
const TIMEOUTS = {
  dnsTimeout: 5_000,
  connectionTimeout: 5_000,
  greetingTimeout: 8_000,
  socketTimeout: 12_000,
};

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

export function createSmtpMailer(url: string, from: string, requireTLS = false): Mailer {
  const transport = createTransport({ url, requireTLS, ...TIMEOUTS }, { from });
  return {
    async send({ to, ...mail }) {
      // As a string, it would be parsed as a list of names and addresses.
      await transport.sendMail({ ...mail, to: { name: '', address: to } });
    },
  };
}
