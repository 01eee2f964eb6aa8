import { signInRequestSchema, socialRequestSchema, type CodeSent, type Session } from '@rowlark/core';
import { json, Router } from 'express';
import { z } from 'zod';
import { inTurn } from '../accounts/fairShare';
import { findOrCreateAccount } from '../accounts/queries';
import type { ServerContext } from '../context';
import { parseInput } from '../http/errors';
import { createRateLimit, networkOf } from '../http/rateLimit';
import { addressSchema, readableAddress } from '../mail/addresses';
import { isMarkedAsDeleted } from './deletionMarks';
import { createEmailCodes } from './emailCodes';
import { hashOf } from './secrets';
import { endSession, requireSession, startSession } from './sessions';
import { browserRoutes } from './social/browserRoutes';
import { exchangeHandOver } from './social/exchange';

const signInSchema = signInRequestSchema.extend({ email: addressSchema });

export function authRoutes(context: ServerContext): Router {
  const { pool, signInsPerHour } = context;
  const codes = createEmailCodes(context);
  const callers = createRateLimit(pool, 'sign-ins', signInsPerHour, 3_600);
  const router = Router();

  router.post('/signin', json(), async (request, response) => {
    const { email, code } = parseInput(signInSchema, request.body);
    await callers.use(networkOf(request));
    if (code === undefined) {
      await codes.send(email);
      response.status(202).json({ sent: true, email: readableAddress(email) } satisfies CodeSent);
      return;
    }
    await codes.redeem(email, code);
    const { profile } = await findOrCreateAccount(pool, email);
    response.json({ token: await startSession(pool, profile.id), profile } satisfies Session);
  });

  router.post('/social', json(), async (request, response) => {
    const answer = await exchangeHandOver(context, codes, parseInput(socialRequestSchema, request.body));
    response.status('sent' in answer ? 202 : 200).json(answer);
  });

  router.use('/social', browserRoutes(context, callers));

  router.post('/signout', requireSession(pool), async (request, response) => {
    await endSession(pool, request);
    response.status(204).end();
  });

  router.get('/deletions/:accountId', async (request, response) => {
    const hash = hashOf(parseInput(z.uuid(), request.params.accountId));
    const accountDeleted = await inTurn(pool, 'lookups', networkOf(request), () =>
      isMarkedAsDeleted(pool, hash),
    );
    response.json({ accountDeleted });
  });

  return router;
}
