import assert from 'node:assert';
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { accessSync, constants, mkdirSync } from 'node:fs';
import path from 'node:path';
import { LIMITS, toMegabytes } from '@rowlark/core';
import addressparser from 'nodemailer/lib/addressparser';
import { z } from 'zod';
import { allOrNone, fileOf, readAs } from './readSettings';

const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

function wholeNumber(min: number, max: number): z.ZodType<number, string> {
  return readAs(`be a whole number from ${min} to ${max}`, (value) =>
    z.int().min(min).max(max).parse(Number(value)),
  );
}

const publicUrl = readAs('be an https:// address without a path, or an http:// one on localhost', (value) => {
  const { protocol, hostname, origin, href } = new URL(value);
  assert(
    href === `${origin}/` && (protocol === 'https:' || (protocol === 'http:' && LOOPBACK.includes(hostname))),
  );
  return origin;
});

const smtpServer = readAs('be an smtp:// or smtps:// address', (url) => {
  const { protocol, hostname, password } = new URL(url);
  assert(/^smtps?:$/.test(protocol) && hostname);
  return { url, sendsPasswordAway: password !== '' && !LOOPBACK.includes(hostname) };
});

const sender = readAs('be an e-mail address, with or without a name', (header) => {
  const address = addressparser(header, { flatten: true })[0]?.address ?? '';
  assert(/.@./.test(address));
  return { header, address };
});

const writableDirectory = readAs('name a directory that this user can write to', (directory) => {
  mkdirSync(directory, { recursive: true, mode: 0o700 });
  accessSync(directory, constants.W_OK);
  return path.resolve(directory);
});

const appleKey = fileOf("Apple's .p8 key", (bytes) => {
  const key = createPrivateKey(bytes);
  assert(key.asymmetricKeyType === 'ec');
  return key;
});

const serviceAccount = fileOf("a service account's JSON key", (bytes) => {
  const account = z
    .object({ client_email: z.string(), private_key: z.string() })
    .parse(JSON.parse(bytes.toString()));
  createPrivateKey(account.private_key);
  return { email: account.client_email, key: account.private_key };
});

export const databaseSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
});

/** Each group of settings is given the whole environment, and picks its own from it. */
export const releaseSettings = z.object({
  server: databaseSettings.extend({
    PUBLIC_URL: publicUrl,
    SERVER_SECRET: z
      .string()
      .refine(
        (secret) => secret.length >= 32 && new Set(secret).size >= 10 && !/^(.+)\1+$/.test(secret),
        'must be at least 32 random characters: openssl rand -base64 32',
      ),
    SMTP_URL: smtpServer,
    MAIL_FROM: sender,
    MEDIA_DIR: writableDirectory,
    CONTACT_EMAIL: z.email('must be an e-mail address').optional(),
    HOST: z.string().optional(),
    PORT: wholeNumber(0, 65_535).default(3_000),
    LOG_LEVEL: z
      .enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error')
      .default('info'),
    MEDIA_QUOTA_MB: wholeNumber(1, 100_000_000).default(toMegabytes(LIMITS.mediaBytesPerAccount)),
    SIGN_INS_PER_HOUR: wholeNumber(1, 1_000_000).default(100),
  }),
  // The server speaks plain HTTP, so https means a proxy. Were it not counted, all users would share one rate limit.
  proxy: z
    .object({ PUBLIC_URL: z.string().default(''), TRUST_PROXY: wholeNumber(0, 10).optional() })
    .refine(({ PUBLIC_URL, TRUST_PROXY }) => TRUST_PROXY !== undefined || !PUBLIC_URL.startsWith('https:'), {
      path: ['TRUST_PROXY'],
      error: 'is missing: with an https:// address, say how many proxies stand in front',
    }),
  apple: allOrNone({
    APPLE_CLIENT_ID: z.string(),
    APPLE_TEAM_ID: z.string(),
    APPLE_KEY_ID: z.string(),
    APPLE_KEY_FILE: appleKey,
  }),
  google: allOrNone({ GOOGLE_CLIENT_ID: z.string(), GOOGLE_CLIENT_SECRET: z.string() }),
  appStore: allOrNone({
    APP_STORE_BUNDLE_ID: z.string(),
    APP_STORE_APP_ID: wholeNumber(1, 99_999_999_999),
    APP_STORE_ISSUER_ID: z.string(),
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_KEY_FILE: appleKey,
    APP_STORE_ROOT_FILES: z
      .string()
      .transform((files) => files.split(','))
      .pipe(z.array(fileOf('a certificate', (bytes) => new X509Certificate(bytes).raw))),
  }),
  play: allOrNone({ PLAY_PACKAGE_NAME: z.string(), PLAY_KEY_FILE: serviceAccount }),
});
