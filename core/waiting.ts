import { z } from 'zod';

/** How long the server holds `GET /changes/wait`. nginx and iOS both give up on a request after a silent minute. */
export const LONGEST_WAIT_MS = 50_000;

export const accountVersionSchema = z.object({ version: z.int() });

export type AccountVersion = z.infer<typeof accountVersionSchema>;
