import type { Request, RequestHandler } from 'express';
import pino, { stdSerializers, type Level, type LevelWithSilent, type Logger } from 'pino';

// Asked all day by each device or by a monitor.
const ROUTINE_PATHS = ['/changes', '/changes/wait', '/health', '/ready'];

/** Libraries hang whole requests and rows on their errors, tokens and users' data included. */
function withoutPayload(error: Error): object {
  const { type, message, code, stack } = stdSerializers.err(error);
  return { type, message, code, stack };
}

export function createLogger(level: LevelWithSilent): Logger {
  return pino({ level, serializers: { err: withoutPayload }, timestamp: pino.stdTimeFunctions.isoTime });
}

/** A query string may hold a sign-in code or a link's signature. */
function pathOf({ originalUrl }: Request): string {
  return originalUrl.replace(/\?.*/, '');
}

/** One line for each request, without its headers or body. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAt = performance.now();
    const { method, ip } = request;
    response.once('close', () => {
      const path = pathOf(request);
      const status = response.headersSent ? response.statusCode : undefined;
      // A device hangs up on its held request whenever it goes to the background.
      const isRoutine = method === 'GET' && ROUTINE_PATHS.includes(path) && (status ?? 200) === 200;
      const level: Level = isRoutine ? 'debug' : 'info';
      const ms = Math.round(performance.now() - startedAt);
      logger[level]({ method, path, status, ms, ip, userId: response.locals.userId }, 'Request');
    });
    next();
  };
}
