import { z } from 'zod';

/** The body of `POST /subscription/verify`: Apple's signed transaction or Google's purchase token. */
export const receiptSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  receipt: z.string().min(1).max(50_000),
});

export type Receipt = z.infer<typeof receiptSchema>;
