import { z } from 'zod';
import { LIMIT_FIGURES, LIMITS } from '../limits';

// A reason that only a newer server knows reads as `needsUpdate`, so that it cannot hold up an older app's outbox.
export const refusalReasonSchema = z
  .enum([
    'limit',
    'lapsed',
    'classDeleted',
    'unknownProperty',
    'tooManyClasses',
    'tooManyProperties',
    'storageFull',
    'deletedFull',
    'invalid',
    'needsUpdate',
  ])
  .catch('needsUpdate');

export const refusalSchema = z.object({
  id: z.string(),
  reason: refusalReasonSchema,
  /** What was wrong with an invalid edit. */
  detail: z.string().optional(),
});

export type RefusalReason = z.infer<typeof refusalReasonSchema>;
export type Refusal = z.infer<typeof refusalSchema>;

/** How the API answers each refusal. */
export const REFUSALS: Record<RefusalReason, { status: number; message: string }> = {
  limit: { status: 409, message: "The plan's object limit is reached." },
  lapsed: { status: 402, message: 'Without an active subscription, data can only be read and exported.' },
  classDeleted: { status: 404, message: 'The class does not exist or was deleted.' },
  unknownProperty: { status: 422, message: 'A value names a property that the class does not have.' },
  tooManyClasses: { status: 409, message: `An account holds at most ${LIMITS.classesPerAccount} classes.` },
  tooManyProperties: {
    status: 409,
    message: `A class holds at most ${LIMITS.propertiesPerClass} properties.`,
  },
  storageFull: {
    status: 409,
    message: `An account's objects hold at most ${LIMIT_FIGURES.valueMegabytes} MB of values.`,
  },
  deletedFull: {
    status: 409,
    message: `Deleted objects hold over ${LIMIT_FIGURES.valueMegabytes} MB of values. Erase some before adding more.`,
  },
  invalid: { status: 422, message: 'The record is not valid.' },
  needsUpdate: { status: 409, message: 'The record was written by a newer Rowlark.' },
};

export function invalidEdit(id: string, detail: string): Refusal {
  return { id, reason: 'invalid', detail };
}

export function isRefusal(outcome: object): outcome is Refusal {
  return !('changeId' in outcome);
}

/** The first thing that is wrong, and where. */
export function describeZodError({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ').slice(0, 300);
}
