import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { SignInProviders } from './auth/social/providers';
import type { Mailer } from './mail/mailer';
import type { MediaSettings } from './media/settings';
import type { StoreVerifiers } from './subscriptions/storeVerifier';

/** What an entry point hands to the server. */
export interface ServerServices {
  databaseUrl: string;
  /** Keys the hashes of sign-in codes, signs media links and encrypts the providers' tokens. */
  secret: string;
  /** The origin at which users reach the server. Without it, the one that each request names. */
  publicUrl?: string;
  /** How many proxies stand in front, whose word on the caller's address is taken. */
  trustedProxies: number;
  /** How often in an hour one network address may ask for a code, try one or begin a social sign-in. */
  signInsPerHour: number;
  /** Pages on other origins that may call the API and be returned to after a social sign-in. */
  allowedOrigins: RegExp[];
  /** The web build to serve beside the API, if any. */
  webRoot?: string;
  /** Where users reach whoever runs this server. */
  contactEmail: string;
  mailer: Mailer;
  media: MediaSettings;
  signInProviders: SignInProviders;
  stores: StoreVerifiers;
  logger: Logger;
  now(): number;
}

/** What routes and chores work with. */
export interface ServerContext extends ServerServices {
  pool: Pool;
}
