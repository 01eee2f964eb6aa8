import { accountDeletionSchema, errorBodySchema, waitSchema } from '@rowlark/core';
import { z } from 'zod';
import type { FileBytes } from '../files/files';

interface Transfer {
  headers: Record<string, string>;
  signal?: AbortSignal;
  onProgress?(bytesSent: number): void;
}

export interface FileToSend extends FileBytes {
  /** A browser sends a blob from disk. A phone has the system send the file, which keeps it out of memory. */
  content: Blob | ((url: string, transfer: Transfer) => Promise<BackendAnswer>);
}

export interface BackendRequest {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** With its query string. */
  path: string;
  body?: unknown;
  compressesBody?: boolean;
  /** Sent as it is, in place of `body`. */
  file?: FileToSend;
  onProgress?(bytesSent: number): void;
  /** Makes the body of a success an `AsyncIterable<Uint8Array>`, which gives the bytes as they arrive. */
  wantsBytes?: boolean;
  signal?: AbortSignal;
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
  constructor(
    readonly code: string,
    readonly retryAfterSeconds?: number,
  ) {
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
  const wait = waitSchema.safeParse(answer?.body).data;
  throw new BackendError(errorCodeOf(answer) ?? 'unreachable', wait?.retryAfterSeconds);
}

/** The bytes at `path`, as they arrive. */
export function download(
  backend: Backend,
  path: string,
  signal?: AbortSignal,
): Promise<AsyncIterable<Uint8Array>> {
  return call(
    backend,
    { method: 'GET', path, signal, wantsBytes: true },
    z.custom<AsyncIterable<Uint8Array>>(),
  );
}

/** Undefined for a body that is not ours, such as a proxy's error page. */
export function errorCodeOf(answer: BackendAnswer | undefined): string | undefined {
  return errorBodySchema.safeParse(answer?.body).data?.error.code;
}

/** Why a session is over. */
export interface SessionEnd {
  accountDeleted: boolean;
}

/** Bound to one token for good, so that one account's requests can never go out under another's. */
export function withToken(
  backend: Backend,
  token: string,
  onUnauthorized: (end?: SessionEnd) => void,
): Backend {
  return {
    baseUrl: backend.baseUrl,
    async request(request) {
      const answer = await backend.request({ ...request, token });
      if (answer.status === 401) onUnauthorized(accountDeletionSchema.safeParse(answer.body).data);
      return answer;
    },
  };
}
