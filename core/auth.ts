import { z } from 'zod';
import { sha256Of } from './hash';
import { profileSchema } from './subscription';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 10;

// RFC 5322's unquoted form, with the letters of any script. It allows no comma or line break, with which an address
// could add a recipient or a header to a mail.
const ATOM = "[\\p{L}\\p{M}\\p{N}!#$%&'*+/=?^_`{|}~-]+";
const LABEL = '(?!-)[\\p{L}\\p{M}\\p{N}-]+';
const ADDRESS = new RegExp(`^${ATOM}(\\.${ATOM})*@(${LABEL}\\.)+(?=\\p{L})${LABEL}$`, 'u');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(254)
  .pipe(z.email({ pattern: ADDRESS }));

/** Spaces are dropped, since a code that is copied from a mail often has some. */
export const mailedCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ''))
  .length(SIGN_IN_CODE_LENGTH)
  .regex(/^\d+$/);

/** Without `code`, the server mails one. With it, the server answers with a session. */
export const signInRequestSchema = z.object({ email: emailSchema, code: mailedCodeSchema.optional() });

export const providerNameSchema = z.enum(['apple', 'google']);

/** `code` came back through the browser. `mailedCode` proves an address that the provider does not vouch for. */
export const socialRequestSchema = z.object({
  code: z.string().min(1).max(128),
  verifier: z.string().min(32).max(128),
  mailedCode: mailedCodeSchema.optional(),
});

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });

/** `email` is given where the caller did not name the address. */
export const codeSentSchema = z.object({ sent: z.literal(true), email: z.string().optional() });

/** The answer to deleting an account. A 401 carries it too, beside its `error`, if the token's account was deleted. */
export const accountDeletionSchema = z.object({ accountDeleted: z.boolean() });

/** A 429 carries this beside its `error`, with the same figure as its `Retry-After` header. */
export const waitSchema = z.object({ retryAfterSeconds: z.number() });

export const serverInfoSchema = z.object({
  signInProviders: z
    .array(z.string())
    .transform((offered) => providerNameSchema.options.filter((name) => offered.includes(name))),
  contactEmail: z.string(),
});

export type ProviderName = z.infer<typeof providerNameSchema>;
export type SocialRequest = z.infer<typeof socialRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type CodeSent = z.infer<typeof codeSentSchema>;
export type ServerInfo = z.infer<typeof serverInfoSchema>;

/** Travels through the browser in the verifier's place, so that only the app that began a sign-in can finish it. */
export function challengeOf(verifier: string): string {
  return sha256Of(verifier);
}
