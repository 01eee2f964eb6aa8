import { z } from 'zod';
import { profileSchema } from './subscription';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** Without `code`, the server mails one. With it, the server answers with a session. */
export const signInRequestSchema = z.object({
  email: emailSchema,
  code: z.string().trim().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/).optional(),
});

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });

export type Session = z.infer<typeof sessionSchema>;
