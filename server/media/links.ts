import { createHmac, timingSafeEqual } from 'node:crypto';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { httpError, parseInput } from '../http/errors';
import type { AssetId } from './folders';

const LINK_MS = 30 * 60_000;

const linkSchema = z.object({
  owner: z.uuid(),
  expires: z.coerce.number().int(),
  signature: z.hash('sha256'),
});

function sign(secret: string, { ownerId, key }: AssetId, expires: number): Buffer {
  return createHmac('sha256', secret).update(`media link ${ownerId} ${expires} ${key}`).digest();
}

/** Players cannot send headers, and the bearer token must stay out of URLs. A link opens one asset for a while. */
export function createLink({ secret, now }: ServerContext, id: AssetId): string {
  const expires = now() + LINK_MS;
  return `/media/${id.key}?owner=${id.ownerId}&expires=${expires}&signature=${sign(secret, id, expires).toString('hex')}`;
}

export function requireLinkOr(signedIn: RequestHandler, { secret, now }: ServerContext): RequestHandler {
  return (request, response, next) => {
    if (request.query.signature === undefined) return signedIn(request, response, next);
    const { owner, expires, signature } = parseInput(linkSchema, request.query);
    const expected = sign(secret, { ownerId: owner, key: String(request.params.key) }, expires);
    if (expires < now() || !timingSafeEqual(expected, Buffer.from(signature, 'hex')))
      throw httpError(403, 'badLink', 'This link has expired or is not valid.');
    response.locals.userId = owner;
    return next();
  };
}
