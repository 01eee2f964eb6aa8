import { z } from 'zod';
import type { AppServices } from './appServices';

type Services = Pick<AppServices, 'backend' | 'secrets'>;

const UNSENT_KEY = 'rowlark.unsentSignOuts';

const tokensSchema = z.array(z.string());

function unsentTokens({ secrets }: Services): string[] {
  try {
    return tokensSchema.parse(JSON.parse(secrets.get(UNSENT_KEY) ?? '[]'));
  } catch {
    // A locked keychain throws, and works again later.
    return [];
  }
}

function keepTokens({ secrets }: Services, tokens: string[]): void {
  try {
    secrets.set(UNSENT_KEY, tokens.length > 0 ? JSON.stringify(tokens) : null);
  } catch {
    // A full disk must not keep anyone signed in.
  }
}

async function sendSignOut(services: Services, token: string): Promise<void> {
  const answer = await services.backend
    .request({ method: 'POST', path: '/auth/signout', token })
    .catch(() => undefined);
  if (answer?.status === 204 || answer?.status === 401)
    keepTokens(
      services,
      unsentTokens(services).filter((other) => other !== token),
    );
}

/**
 * Ends a token on the server once `lastRequests` are done. Until that succeeds, the token is kept only for trying
 * again.
 */
export async function signOutOnServer(
  services: Services,
  token: string,
  lastRequests?: Promise<unknown>,
): Promise<void> {
  keepTokens(services, [...unsentTokens(services), token]);
  await lastRequests;
  await sendSignOut(services, token);
}

export async function resendSignOuts(services: Services): Promise<void> {
  for (const token of unsentTokens(services)) await sendSignOut(services, token);
}
