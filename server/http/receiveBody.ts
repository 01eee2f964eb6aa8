import { finished, PassThrough, type Transform } from 'node:stream';
import { MIMEType } from 'node:util';
import { createBrotliDecompress, createGunzip, createInflate } from 'node:zlib';
import type { Request, Response } from 'express';
import type { Pool } from 'pg';
import { inTurn, ORDINARY_BYTES, type Lane } from '../accounts/fairShare';
import { httpError, tooLarge } from './errors';
import { SPOOL_MEMORY_BYTES, withSpool, type Spool } from './spool';
import { STALL_MS } from './takeTurns';

const DECODERS = new Map<string, () => Transform>([
  ['identity', () => new PassThrough()],
  ['gzip', createGunzip],
  ['deflate', createInflate],
  ['br', createBrotliDecompress],
]);

function checkSize(bytes: number, limit: number): void {
  if (bytes > limit) throw tooLarge(limit);
}

function decoderFor(request: Request): Transform {
  const { 'content-type': type = '', 'content-encoding': encoding = 'identity' } = request.headers;
  if (!request.is('json')) throw httpError(400, 'badRequest', 'Expected a body of type application/json.');
  const charset = new MIMEType(type).params.get('charset') ?? 'utf-8';
  const createDecoder = DECODERS.get(encoding.toLowerCase());
  if (charset.toLowerCase() !== 'utf-8' || !createDecoder)
    throw httpError(415, 'badRequest', 'Expected UTF-8, plain or compressed with gzip, deflate or br.');
  return createDecoder();
}

async function* decodedChunks(request: Request): AsyncGenerator<Buffer> {
  const decoder = decoderFor(request);
  // Unlike a pipeline, this leaves the connection open for the answer when the body is refused.
  finished(request, (error) => error && decoder.destroy(error));
  try {
    yield* request.pipe(decoder);
  } catch (error) {
    throw httpError(400, 'badRequest', `The body cannot be read: ${(error as Error).message}`);
  }
}

/**
 * Takes the request's body in at the sender's pace, and only then waits for a turn to `work` on it. So a slow sender
 * holds up no work, and bodies that wait take up little memory.
 */
export async function receiveBody<T>(
  pool: Pool,
  { req: request, locals }: Response,
  limit: number,
  work: (body: Spool) => Promise<T>,
): Promise<T> {
  const declaredBytes = Number(request.get('content-length') ?? 0);
  const chunks = decodedChunks(request);
  const inLane = (lane: Lane, step: () => Promise<T>): Promise<T> => inTurn(pool, lane, locals.userId, step);

  async function receivePast(body: Spool, bytes: number): Promise<void> {
    request.setTimeout(STALL_MS);
    while (body.size <= bytes) {
      const { done, value } = await chunks.next();
      if (done) break;
      checkSize(body.size + value.length, limit);
      await body.append(value);
    }
    request.setTimeout(0);
  }

  const asLarge = (body: Spool): Promise<T> =>
    inLane('largeBodies', async () => {
      await receivePast(body, limit);
      return inLane('largeWork', () => work(body));
    });

  const asOrdinary = (body: Spool): Promise<T> =>
    inLane('bodies', async () => {
      await receivePast(body, ORDINARY_BYTES);
      if (body.size > ORDINARY_BYTES) return asLarge(body);
      return inLane(body.size > SPOOL_MEMORY_BYTES ? 'ordinaryWork' : 'smallWork', () => work(body));
    });

  try {
    checkSize(declaredBytes, limit);
    return await withSpool(declaredBytes > ORDINARY_BYTES ? asLarge : asOrdinary);
  } finally {
    await chunks.return(undefined);
    // Most clients read no answer until they have sent everything.
    request.unpipe().resume();
  }
}
