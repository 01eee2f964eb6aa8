import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { parseEnv } from 'node:util';
import { configureRelease } from '../../server/settings/release';
import { createSigner, ellipticKeys, pemOf } from '../support/stores/certificates';

const folder = mkdtempSync(path.join(tmpdir(), 'rowlark-'));
after(() => rmSync(folder, { recursive: true }));

const example = parseEnv(readFileSync(path.join(__dirname, '..', '..', '.env.example'), 'utf8'));
const minimal = {
  ...Object.fromEntries(Object.entries(example).filter(([, value]) => value)),
  SERVER_SECRET: randomBytes(32).toString('base64'),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MEDIA_DIR: folder,
};

function fileWith(name: string, content: string | Buffer) {
  writeFileSync(path.join(folder, name), content);
  return path.join(folder, name);
}

function namedAsWrong(environment: Record<string, string>) {
  try {
    configureRelease(environment);
    return [];
  } catch (error) {
    return (error as Error).message.match(/(?<=^ {2})\w+/gm);
  }
}

test('the example needs only a secret and a mail server', () => {
  assert.deepEqual(namedAsWrong(minimal), []);
});

test('every missing setting is named at once', () => {
  assert.deepEqual(namedAsWrong({}), [
    'DATABASE_URL',
    'PUBLIC_URL',
    'SERVER_SECRET',
    'SMTP_URL',
    'MAIL_FROM',
    'MEDIA_DIR',
  ]);
});

test('a weak or unusable setting is named', () => {
  const wrong: [string, string][] = [
    ['SERVER_SECRET', 'a'.repeat(64)],
    ['SERVER_SECRET', '0123456789'.repeat(4)],
    ['PUBLIC_URL', 'http://rowlark.example'],
    ['PUBLIC_URL', 'http://localhost/rowlark'],
    ['SMTP_URL', 'mail.example.com:587'],
    ['MAIL_FROM', 'Rowlark'],
    ['MEDIA_DIR', fileWith('plain-file', '')],
    ['TRUST_PROXY', 'true'],
    ['PORT', '70000'],
  ];
  for (const [name, value] of wrong) assert.deepEqual(namedAsWrong({ ...minimal, [name]: value }), [name]);
});

test('a setting that another makes necessary is named', () => {
  assert.deepEqual(namedAsWrong({ ...minimal, PUBLIC_URL: 'https://rowlark.example' }), ['TRUST_PROXY']);
  assert.deepEqual(namedAsWrong({ ...minimal, GOOGLE_CLIENT_ID: 'client' }), ['GOOGLE_CLIENT_SECRET']);
  assert.deepEqual(namedAsWrong({ ...minimal, PLAY_KEY_FILE: fileWith('empty.json', '{}') }), [
    'PLAY_PACKAGE_NAME',
    'PLAY_KEY_FILE',
  ]);
});

test('whole groups turn on the real providers and stores, and are all in the example', () => {
  const key = pemOf(ellipticKeys().privateKey);
  const groups = Object.keys(example).filter((name) => /^(APPLE|GOOGLE|APP_STORE|PLAY)_/.test(name));
  const { signInProviders, stores } = configureRelease({
    ...minimal,
    ...Object.fromEntries(
      groups.map((name) => [name, name.endsWith('KEY_FILE') ? fileWith('key.p8', key) : '1']),
    ),
    APP_STORE_ROOT_FILES: `${fileWith('a.cer', createSigner().root)}, ${fileWith('b.cer', createSigner().root)}`,
    PLAY_KEY_FILE: fileWith(
      'play.json',
      JSON.stringify({ client_email: 'verifier@example.com', private_key: key }),
    ),
  }).services;
  assert.deepEqual(
    Object.values(signInProviders).map(({ issuer }) => issuer.origin),
    ['https://appleid.apple.com', 'https://accounts.google.com'],
  );
  assert.ok(stores.appStore && stores.googlePlay);
});
