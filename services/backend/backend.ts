import { errorBodySchema } from '@rowlark/core';
import type { z } from 'zod';

export interface BackendRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** With its query string. */
  path: string;
  body?: unknown;
  token?: string;
  /** How long the exchange may go without progress. */
  timeoutMs?: number;
}

export interface BackendAnswer {
  status: number;
  body: unknown;
}

/** Rowlark's server, as the app sees it. */
export interface Backend {
  baseUrl: string;
  /** Resolves with any answer, whatever its status. Rejects when none came. */
  request(request: BackendRequest): Promise<BackendAnswer>;
}

/** `code` is the server's own, or "unreachable" when no answer of ours arrived. */
export class BackendError extends Error {
  constructor(readonly code: string) {
    super(`The server call failed: ${code}`);
  }
}

/** The body of a successful call. Anything else throws a `BackendError`. */
export async function call<T>(
  backend: Backend,
  request: BackendRequest,
  bodySchema: z.ZodType<T>,
): Promise<T> {
  const answer = await backend.request(request).catch(() => undefined);
  if (answer && answer.status < 300) {
    const body = bodySchema.safeParse(answer.body);
    if (body.success) return body.data;
  }
  throw new BackendError(errorCodeOf(answer) ?? 'unreachable');
}

/** Undefined for a body that is not ours, such as a proxy's error page. */
export function errorCodeOf(answer: BackendAnswer | undefined): string | undefined {
  return errorBodySchema.safeParse(answer?.body).data?.error.code;
}

/** Bound to one token for good, so that one account's requests can never go out under another's. */
export function withToken(backend: Backend, token: string, onUnauthorized: () => void): Backend {
  return {
    baseUrl: backend.baseUrl,
    async request(request) {
      const answer = await backend.request({ ...request, token });
      if (answer.status === 401) onUnauthorized();
      return answer;
    },
  };
}
