import { z } from 'zod';
import { reportedTierSchema } from './subscription';

const storeNameSchema = z.enum(['appStore', 'googlePlay']);

/** The body of `POST /subscription/verify`: Apple's signed transaction or Google's purchase token. */
export const receiptSchema = z.object({
  store: storeNameSchema,
  receipt: z
    .string()
    .max(50_000)
    .regex(/^[!-~]+$/, 'A receipt is made of visible ASCII characters.'),
});

export const subscriptionStatusSchema = z.object({
  tier: reportedTierSchema,
  objectCap: z.int().optional(),
  expiresAt: z.iso.datetime().nullable(),
  willRenew: z.boolean(),
  /** Where the subscription is managed, unless no store ever billed the account. */
  store: z
    .enum([...storeNameSchema.options, 'other'])
    .nullable()
    .catch('other'),
});

export type StoreName = z.infer<typeof storeNameSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;
