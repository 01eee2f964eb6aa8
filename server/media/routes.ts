import { isSubscribed, LIMITS, mediaKeySchema, pictureSizeSchema, REFUSALS } from '@rowlark/core';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import { changeAccount } from '../accounts/changeAccount';
import { findAccount } from '../accounts/queries';
import type { ServerContext } from '../context';
import { httpError, notFound, parseInput } from '../http/errors';
import { limitAccountRate } from '../http/rateLimit';
import { readJson } from '../http/readJson';
import { takeTurns } from '../http/takeTurns';
import { retryDownloads } from './downloadQueue';
import { assetFolder, type AssetId } from './folders';
import { createLink, requireLinkOr } from './links';
import { findAsset, findContentType } from './queries';
import { receiveUpload } from './upload';

const sizeQuerySchema = z.object({ size: pictureSizeSchema.default('original') });
const retrySchema = z.object({ keys: z.array(mediaKeySchema).max(LIMITS.editsPerRequest) });

const FILE_HEADERS = {
  // The app keeps what it has shown in the account's own folder, which signing out removes.
  'Cache-Control': 'private, no-store',
  'X-Content-Type-Options': 'nosniff',
  // No cookie opens a file, so a player on another origin gains nothing without a link.
  'Cross-Origin-Resource-Policy': 'cross-origin',
};

function assetIdOf({ params }: Request, { locals }: Response): AssetId {
  return { ownerId: locals.userId, key: parseInput(mediaKeySchema, params.key) };
}

export function mediaRoutes(context: ServerContext, signedIn: RequestHandler): Router {
  const { pool, media, now } = context;

  const subscribed: RequestHandler = async (_request, { locals }, next) => {
    const { profile } = await findAccount(pool, locals.userId);
    if (!isSubscribed(profile, now()))
      throw httpError(REFUSALS.lapsed.status, 'lapsed', REFUSALS.lapsed.message);
    next();
  };

  function retry(ownerId: string, keys: string[]): Promise<void> {
    return changeAccount(pool, ownerId, (transaction) => retryDownloads(transaction, keys, media.downloads));
  }

  const router = Router();
  const withinRate = limitAccountRate(LIMITS.mediaRequestsPerMinute);

  router.get('/:key', requireLinkOr(signedIn, context), withinRate, async (request, response, next) => {
    const id = assetIdOf(request, response);
    const { size } = parseInput(sizeQuerySchema, request.query);
    const contentType = await findContentType(pool, id);
    if (!contentType) throw notFound();
    const headers = { ...FILE_HEADERS, 'Content-Type': size === 'original' ? contentType : 'image/webp' };
    response.sendFile(size, { root: assetFolder(media, id), headers }, (error?: NodeJS.ErrnoException) => {
      // A player hangs up whenever it seeks.
      if (!error || response.headersSent || error.code === 'ECONNABORTED') return;
      response.type('json');
      next(error.code === 'ENOENT' ? notFound() : error);
    });
  });

  router.use(signedIn, withinRate);

  router.post('/', subscribed, takeTurns(pool, 'uploads'), receiveUpload(context));

  router.post('/:key/link', async (request, response) => {
    const id = assetIdOf(request, response);
    if (!(await findContentType(pool, id))) throw notFound();
    response.json({ path: createLink(context, id) });
  });

  router.post('/:key/retry', subscribed, async (request, response) => {
    const id = assetIdOf(request, response);
    await retry(id.ownerId, [id.key]);
    const asset = await findAsset(pool, id);
    if (!asset) throw notFound();
    response.json(asset);
  });

  router.post('/retry', subscribed, async (_request, response) => {
    await readJson(pool, response, { limit: LIMITS.recordRequestBytes }, ({ outline }) =>
      retry(response.locals.userId, parseInput(retrySchema, outline).keys),
    );
    response.status(204).end();
  });

  return router;
}
