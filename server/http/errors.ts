import { STATUS_CODES } from 'node:http';
import { describeZodError, type ErrorAnswer } from '@rowlark/core';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import type { z } from 'zod';
import { isDatabaseOutage } from '../database/outage';

interface Extras extends ErrorOptions {
  headers?: Record<string, string>;
}

export class HttpError extends Error {
  readonly headers: Record<string, string>;

  constructor(
    readonly answer: ErrorAnswer,
    { headers = {}, ...options }: Extras = {},
  ) {
    super(answer.body.error.message, options);
    this.headers = headers;
  }
}

export function httpError(status: number, code: string, message: string, extras?: Extras): HttpError {
  return new HttpError({ status, body: { error: { code, message } } }, extras);
}

export function notFound(): HttpError {
  return httpError(404, 'notFound', 'There is nothing at this address.');
}

export function tooLarge(limit: number): HttpError {
  return httpError(413, 'tooLarge', `The request is over the limit of ${limit} bytes.`);
}

/** Checks a request's body, query or parameters, or the part of its body that lies at `path`. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown, path: PropertyKey[] = []): T {
  const { data, error } = schema.safeParse(input);
  error?.issues[0]?.path.unshift(...path);
  if (error) throw httpError(400, 'badRequest', describeZodError(error));
  return data;
}

/** Turns the failure of a call to an outside service into a 503. */
export function orUnavailable<T>(call: Promise<T>, code: string, message: string): Promise<T> {
  return call.catch((cause: unknown) => {
    throw cause instanceof HttpError ? cause : httpError(503, code, message, { cause });
  });
}

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  // Express and its body parser mark a caller's mistakes with a 4xx status, and the messages fit to show.
  const {
    status = 500,
    limit,
    expose,
    message,
  } = error as Error & { status?: number; limit?: number; expose?: boolean };
  if (status === 413 && limit) return tooLarge(limit);
  if (status === 404) return notFound();
  if (status >= 400 && status < 500)
    return httpError(status, 'badRequest', expose ? message : `${STATUS_CODES[status]}.`);
  return isDatabaseOutage(error)
    ? httpError(503, 'databaseUnavailable', 'The database cannot be reached.')
    : httpError(500, 'serverError', 'Something went wrong on the server.');
}

export function answerErrors(logger: Logger): ErrorRequestHandler {
  return (err: unknown, _request, response, next) => {
    if (response.headersSent) return next(err);
    const { answer, headers } = toHttpError(err);
    if (answer.status === 500) logger.error({ err }, 'A request failed');
    if (answer.status === 503) logger.warn({ err }, 'A service is away');
    // The route may already have set the headers of a file.
    response.removeHeader('Content-Encoding');
    response
      .status(answer.status)
      .type('json')
      .set({ 'Cache-Control': 'no-store', ...headers })
      .json(answer.body);
  };
}
