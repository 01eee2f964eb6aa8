import pino from 'pino';
import type { ServerServices } from '../../server/context';
import { createSmtpMailer } from '../../server/mail/mailer';
import { standInVerifier } from '../billing/verifier';
import { devMedia } from './media';

/** The server's services as `npm run dev` and the tests hand them in. */
export function devServices(databaseUrl: string, smtpUrl: string): ServerServices {
  return {
    databaseUrl,
    secret: 'a secret for development only',
    trustedProxies: 0,
    signInsPerHour: 100_000,
    allowedOrigins: [],
    contactEmail: 'rowlark@example.com',
    mailer: createSmtpMailer(smtpUrl, 'Rowlark <rowlark@example.com>'),
    media: devMedia(databaseUrl),
    signInProviders: {},
    stores: { appStore: standInVerifier },
    logger: pino({ level: 'error' }),
    now: Date.now,
  };
}
