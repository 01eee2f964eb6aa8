import { OLDEST_PROTOCOL_VERSION, PROTOCOL_HEADER, UPDATE_REQUIRED } from '@rowlark/core';
import type { RequestHandler } from 'express';
import { httpError } from './errors';

/** Callers that name no version are programs on the documented API, which does not change under them. */
export const refuseOutdatedApps: RequestHandler = (request, _response, next) => {
  if (Number(request.get(PROTOCOL_HEADER)) < OLDEST_PROTOCOL_VERSION)
    throw httpError(UPDATE_REQUIRED.status, UPDATE_REQUIRED.code, 'This server needs a newer Rowlark.');
  next();
};
