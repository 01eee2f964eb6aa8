import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Mailer } from './mail/mailer';
import type { MediaSettings } from './media/settings';
import type { StoreVerifiers } from './subscriptions/storeVerifier';

/** What an entry point hands to the server. */
export interface ServerServices {
  databaseUrl: string;
  /** Keys the hashes of sign-in codes. */
  secret: string;
  /** Pages on other origins that may call the API. */
  allowedOrigins: (string | RegExp)[];
  /** The web build to serve beside the API, if any. */
  webRoot?: string;
  /** Where users reach whoever runs this server. */
  contactEmail: string;
  mailer: Mailer;
  media: MediaSettings;
  stores: StoreVerifiers;
  logger: Logger;
  now(): number;
}

/** What routes and chores work with. */
export interface ServerContext extends ServerServices {
  pool: Pool;
}
