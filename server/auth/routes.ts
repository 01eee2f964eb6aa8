import { signInRequestSchema, type Session } from '@rowlark/core';
import { json, Router } from 'express';
import { findOrCreateAccount } from '../accounts/queries';
import type { ServerContext } from '../context';
import { parseInput } from '../http/errors';
import { createEmailCodes } from './emailCodes';
import { endSession, requireSession, startSession } from './sessions';

export function authRoutes(context: ServerContext): Router {
  const { pool } = context;
  const codes = createEmailCodes(context);
  const router = Router();

  router.post('/signin', json(), async (request, response) => {
    const { email, code } = parseInput(signInRequestSchema, request.body);
    if (code === undefined) {
      await codes.send(email);
      response.status(202).json({ sent: true });
      return;
    }
    await codes.redeem(email, code);
    const { profile } = await findOrCreateAccount(pool, email);
    response.json({ token: await startSession(pool, profile.id), profile } satisfies Session);
  });

  router.post('/signout', requireSession(pool), async (request, response) => {
    await endSession(pool, request);
    response.status(204).end();
  });

  return router;
}
