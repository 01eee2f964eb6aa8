import { existsSync, readFileSync } from 'node:fs';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

/** The process's environment over `.env`. A blank setting counts as missing. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile();
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value));
}

/** Throws one error that names every wrong setting, and quotes none of their values. */
export function readSettings<T>(schema: z.ZodType<T>, input: unknown): T {
  const { data, error } = schema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? 'is missing' : undefined),
  });
  if (!error) return data;
  const lines = error.issues.map(
    ({ path, message }) => `  ${String(path.findLast((key) => typeof key === 'string'))}: ${message}`,
  );
  throw new Error(['These settings need attention (see .env.example):', ...new Set(lines)].join('\n'));
}

/** Settings that are given together or not at all. */
export function allOrNone<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>> | undefined> {
  const whenUsed = (environment: Environment): unknown =>
    Object.keys(shape).some((name) => name in environment) ? environment : undefined;
  return z.preprocess(whenUsed, z.object(shape).optional());
}

/** A setting whose value `read` turns into what the server uses, or throws on. */
export function readAs<T>(requirement: string, read: (value: string) => T): z.ZodType<T, string> {
  return z.string().transform((value, context) => {
    try {
      return read(value);
    } catch {
      context.addIssue(`must ${requirement}`);
      return z.NEVER;
    }
  });
}

export function fileOf<T>(content: string, read: (bytes: Buffer) => T): z.ZodType<T, string> {
  return readAs(`name a readable file with ${content}`, (file) => read(readFileSync(file.trim())));
}
