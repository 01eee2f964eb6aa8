import { createHash, hkdfSync, randomBytes } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** What the database holds in a token's place. */
export function hashOf(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function sealingKey(secret: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secret, '', 'provider tokens', 32));
}

export function seal(token: string, secret: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(token))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(sealingKey(secret));
}

export async function unseal(sealed: string, secret: string): Promise<string> {
  const { plaintext } = await compactDecrypt(sealed, sealingKey(secret));
  return Buffer.from(plaintext).toString();
}
