import { providerNameSchema, type ProviderName } from '@rowlark/core';
import { Router, urlencoded, type Request, type Response } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { HttpError, httpError, notFound, parseInput } from '../../http/errors';
import { networkOf, type RateLimit } from '../../http/rateLimit';
import { randomToken, seal } from '../secrets';
import { authorizationUrl, proveUser } from './openId';
import type { SignInProvider } from './providers';
import { saveStep, takeStep } from './steps';

const PHONE_APP = 'rowlark://sign-in';
const CANCELLATIONS = ['access_denied', 'user_cancelled_authorize'];

const startSchema = z.object({
  provider: providerNameSchema,
  challenge: z.hash('sha256'),
  returnTo: z.url({ normalize: true }).max(200),
});
const callbackSchema = z.object({ state: z.string() }).catchall(z.string());

/** The part of a social sign-in that runs in the system's browser. It ends at the app, with a one-time code. */
export function browserRoutes(context: ServerContext, callers: RateLimit): Router {
  const { publicUrl, allowedOrigins, signInProviders, secret, logger } = context;

  function providerNamed(name: ProviderName): SignInProvider {
    const provider = signInProviders[name];
    if (!provider) throw notFound();
    return provider;
  }

  function checkReturn(returnTo: string, ownOrigin: string): void {
    const { protocol, host } = new URL(returnTo);
    const isOurs =
      [PHONE_APP, `${ownOrigin}/sign-in`].includes(returnTo) ||
      allowedOrigins.some((origin) => origin.test(`${protocol}//${host}`));
    if (!isOurs) throw httpError(400, 'badRequest', 'returnTo: This is not an address of the app.');
  }

  /** The user is looking at a browser, so a failure goes back to the app to be shown. */
  async function redirect(
    response: Response,
    returnTo: string,
    destination: () => Promise<string>,
  ): Promise<void> {
    const url = await destination().catch((err: unknown) => {
      logger.warn({ err }, 'A social sign-in failed');
      if (!(err instanceof HttpError)) return `${returnTo}?error=providerFailed`;
      const wait = err.headers['Retry-After'];
      return `${returnTo}?error=${err.answer.body.error.code}${wait ? `&retryAfterSeconds=${wait}` : ''}`;
    });
    response.redirect(303, url);
  }

  async function start(request: Request, response: Response): Promise<void> {
    const query = parseInput(startSchema, request.query);
    const provider = providerNamed(query.provider);
    const origin = publicUrl ?? `${request.protocol}://${request.host}`;
    checkReturn(query.returnTo, origin);
    await redirect(response, query.returnTo, async () => {
      await callers.use(networkOf(request));
      const step = {
        ...query,
        callbackUrl: `${origin}/auth/social/callback`,
        nonce: randomToken(),
        codeVerifier: randomToken(),
      };
      return authorizationUrl(provider, step, await saveStep(context, 'authorization', step));
    });
  }

  async function finish(request: Request, response: Response): Promise<void> {
    const callback = parseInput(callbackSchema, request.body ?? request.query);
    const { provider, challenge, returnTo, ...authorization } = await takeStep(
      context,
      'authorization',
      callback.state,
    );
    await redirect(response, returnTo, async () => {
      if (CANCELLATIONS.includes(callback.error ?? '')) return returnTo;
      const { refreshToken, ...user } = await proveUser(providerNamed(provider), authorization, callback);
      const sealedToken = refreshToken && (await seal(refreshToken, secret));
      return `${returnTo}?code=${await saveStep(context, 'handOver', { ...user, provider, challenge, sealedToken })}`;
    });
  }

  return Router().get('/start', start).get('/callback', finish).post('/callback', urlencoded(), finish);
}
