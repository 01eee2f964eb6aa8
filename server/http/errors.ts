import { describeZodError, type ErrorAnswer } from '@rowlark/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import type { z } from 'zod';

export class HttpError extends Error {
  constructor(readonly answer: ErrorAnswer) {
    super(answer.body.error.message);
  }
}

export function httpError(status: number, code: string, message: string): HttpError {
  return new HttpError({ status, body: { error: { code, message } } });
}

export function notFound(): HttpError {
  return httpError(404, 'notFound', 'There is nothing at this address.');
}

/** Checks a request's body, query or parameters. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const { data, error } = schema.safeParse(input);
  if (error) throw httpError(400, 'badRequest', describeZodError(error));
  return data;
}

/** Express and its body parser mark a caller's mistakes with a 4xx `status`. */
function asCallerError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (!(error instanceof Error) || !('status' in error) || typeof error.status !== 'number') return undefined;
  if (error.status === 413)
    return httpError(
      413,
      'tooLarge',
      `The request is over the limit of ${'limit' in error ? String(error.limit) : '?'} bytes.`,
    );
  return error.status >= 400 && error.status < 500
    ? httpError(error.status, 'badRequest', error.message)
    : undefined;
}

export function answerErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const known = asCallerError(error);
    if (!known) logger.error({ err: error }, 'A request failed');
    const { status, body } = (known ?? httpError(500, 'serverError', 'Something went wrong on the server.'))
      .answer;
    response.status(status).json(body);
  };
}
