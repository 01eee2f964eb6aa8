import { decodeJwt } from 'jose';
import * as oauth from 'oauth4webapi';
import { addressSchema } from '../../mail/addresses';
import type { SignInProvider } from './providers';

const TIMEOUT_MS = 10_000;

/** What ties a provider's answer to the request that it answers. */
export interface Authorization {
  callbackUrl: string;
  nonce: string;
  codeVerifier: string;
}

export interface ProvenUser {
  subject: string;
  email: string | undefined;
  isEmailVouchedFor: boolean;
  refreshToken: string | undefined;
}

interface Connection {
  server: oauth.AuthorizationServer;
  client: oauth.Client;
  credentials: oauth.ClientAuth;
  options: { signal(): AbortSignal; [oauth.allowInsecureRequests]: boolean };
}

/** Sign-ins are rare enough to ask for the provider's endpoints and keys each time, so none is ever stale. */
async function connect({ issuer, clientId, clientSecret }: SignInProvider): Promise<Connection> {
  const options = {
    signal: () => AbortSignal.timeout(TIMEOUT_MS),
    [oauth.allowInsecureRequests]: issuer.protocol === 'http:',
  };
  return {
    server: await oauth.processDiscoveryResponse(issuer, await oauth.discoveryRequest(issuer, options)),
    client: { client_id: clientId },
    credentials: oauth.ClientSecretPost(await clientSecret()),
    options,
  };
}

export async function authorizationUrl(
  provider: SignInProvider,
  { callbackUrl, nonce, codeVerifier }: Authorization,
  state: string,
): Promise<string> {
  const { server } = await connect(provider);
  const query = new URLSearchParams({
    ...provider.parameters,
    client_id: provider.clientId,
    redirect_uri: callbackUrl,
    response_type: 'code',
    scope: 'openid email',
    code_challenge: await oauth.calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
    nonce,
    state,
  });
  return `${server.authorization_endpoint}?${query.toString().replaceAll('+', '%20')}`;
}

/** Google may name itself in a token without the "https://". */
async function issuerAsWritten(tokenResponse: Response, issuer: string): Promise<string> {
  const { id_token: idToken } = (await tokenResponse.clone().json()) as { id_token?: string };
  const { host } = new URL(issuer);
  return idToken && decodeJwt(idToken).iss === host ? host : issuer;
}

/** Trades the callback's code for an ID token, and checks its signature, issuer, audience, expiry and nonce. */
export async function proveUser(
  provider: SignInProvider,
  { callbackUrl, nonce, codeVerifier }: Authorization,
  callback: Record<string, string>,
): Promise<ProvenUser> {
  const { server, client, credentials, options } = await connect(provider);
  const grant = oauth.validateAuthResponse(server, client, new URLSearchParams(callback), callback.state);
  const response = await oauth.authorizationCodeGrantRequest(
    server,
    client,
    credentials,
    grant,
    callbackUrl,
    codeVerifier,
    options,
  );
  const issuer = await issuerAsWritten(response, server.issuer);
  const tokens = await oauth.processAuthorizationCodeResponse({ ...server, issuer }, client, response, {
    expectedNonce: nonce,
  });
  await oauth.validateApplicationLevelSignature(server, response, options);
  const claims = oauth.getValidatedIdTokenClaims(tokens);
  if (!claims) throw new Error('The provider sent no ID token.');
  return {
    subject: claims.sub,
    email: addressSchema.safeParse(claims.email).data,
    isEmailVouchedFor: provider.vouchesForEmail(claims),
    refreshToken: provider.wantsRevocation ? tokens.refresh_token : undefined,
  };
}

export async function revokeToken(provider: SignInProvider, refreshToken: string): Promise<void> {
  const { server, client, credentials, options } = await connect(provider);
  const hinted = { ...options, additionalParameters: { token_type_hint: 'refresh_token' } };
  await oauth.processRevocationResponse(
    await oauth.revocationRequest(server, client, credentials, refreshToken, hinted),
  );
}
