import {
  createUploadKey,
  fileFailureSchema,
  isUploadKey,
  mediaKeySchema,
  mediaKindSchema,
  type FileFailure,
} from '@rowlark/core';
import type { RequestHandler } from 'express';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { isDatabaseOutage } from '../database/outage';
import { httpError, parseInput } from '../http/errors';
import { MediaError, uploadRefusal } from './failures';
import { findAsset } from './queries';
import { storeFailure, storeFile } from './storeFile';

const querySchema = z.object({
  kind: mediaKindSchema,
  key: mediaKeySchema
    .refine(isUploadKey, 'Expected a key that starts with "file-".')
    .default(createUploadKey),
});

/** Throws the error again unless the file or the media directory is at fault. */
function failureOf(error: unknown, { logger }: ServerContext): FileFailure {
  if (error instanceof MediaError) return fileFailureSchema.parse(error.failure);
  if (!(error as NodeJS.ErrnoException).syscall || isDatabaseOutage(error)) throw error;
  logger.error({ err: error }, 'An upload could not be stored');
  return 'notStored';
}

/** The body is the file. A device names the key itself, so it can refer to it offline and repeat the upload. */
export function receiveUpload(context: ServerContext): RequestHandler {
  return async (request, response) => {
    const target = { ownerId: response.locals.userId, ...parseInput(querySchema, request.query) };
    try {
      await storeFile(context, target, {
        chunks: request.iterator({ destroyOnReturn: false }),
        declaredBytes: Number(request.get('content-length') ?? 0),
      });
    } catch (error) {
      if (error === request.errored) throw httpError(400, 'badRequest', 'The upload was cut off.');
      // Most clients read no answer until they have sent everything.
      request.resume();
      const failure = failureOf(error, context);
      // The sender's object already refers to the key, so its other devices should learn why there is no file.
      if (request.query.key) await storeFailure(context, target, failure);
      throw uploadRefusal(failure);
    }
    response.status(201).json(await findAsset(context.pool, target));
  };
}
