import type { KeyObject } from 'node:crypto';
import type { ProviderName } from '@rowlark/core';
import { SignJWT, type JWTPayload } from 'jose';

/** An OpenID provider, and the ways in which it differs from the others. */
export interface SignInProvider {
  issuer: URL;
  clientId: string;
  clientSecret(): Promise<string>;
  /** Added to the authorization request. */
  parameters: Record<string, string>;
  /** Whether it is sure that the user still holds the address in these claims. */
  vouchesForEmail(claims: JWTPayload): boolean;
  /** Whether deleting an account has to revoke its token. */
  wantsRevocation: boolean;
}

/** A provider that is left out is off. */
export type SignInProviders = Partial<Record<ProviderName, SignInProvider>>;

const APPLE_ISSUER = 'https://appleid.apple.com';

export function appleSignIn({
  clientId,
  teamId,
  keyId,
  key,
}: {
  clientId: string;
  teamId: string;
  keyId: string;
  key: KeyObject;
}): SignInProvider {
  return {
    issuer: new URL(APPLE_ISSUER),
    clientId,
    clientSecret: () =>
      new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_ISSUER })
        .setProtectedHeader({ alg: 'ES256', kid: keyId })
        .setIssuedAt()
        .setExpirationTime('5m')
        .sign(key),
    // Apple insists on this once any scope is asked for.
    parameters: { response_mode: 'form_post' },
    vouchesForEmail: (claims) => String(claims.email_verified) === 'true',
    wantsRevocation: true,
  };
}

export function googleSignIn(clientId: string, clientSecret: string): SignInProvider {
  return {
    issuer: new URL('https://accounts.google.com'),
    clientId,
    clientSecret: async () => clientSecret,
    parameters: { prompt: 'select_account' },
    // Any other address was verified once, and may have changed hands since.
    vouchesForEmail: ({ email, email_verified: isVerified, hd }) =>
      isVerified === true && (/@gmail\.com$/i.test(String(email)) || typeof hd === 'string'),
    wantsRevocation: false,
  };
}
