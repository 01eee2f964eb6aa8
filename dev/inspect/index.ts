import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { formatSchema, formatSuitsType, propertyTypeSchema } from '@rowlark/core';
import { z } from 'zod';
import { inspect, type Inspection } from './report';

const USAGE =
  'Usage: npm run -s inspect -- FILE [--locale en-US] [--encoding utf-8] [--sheet NAME] [--properties FILE.json]';

const propertiesFileSchema = z.object({
  properties: z.array(
    z
      .object({
        name: z.string(),
        type: propertyTypeSchema,
        format: formatSchema.nullish(),
        formula: z.string().nullish(),
      })
      .refine(formatSuitsType, 'The format needs another type.'),
  ),
});

// npm runs scripts from the project's root, and says in INIT_CWD where it was called.
const read = (path: string): Buffer => readFileSync(resolve(process.env.INIT_CWD ?? '', path));

function run(): Inspection {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      locale: { type: 'string' },
      encoding: { type: 'string' },
      sheet: { type: 'string' },
      properties: { type: 'string' },
    },
  });
  if (!positionals[0]) return { messages: [USAGE] };
  const given = values.properties
    ? propertiesFileSchema.parse(JSON.parse(read(values.properties).toString()))
    : undefined;
  return inspect(read(positionals[0]), { ...values, properties: given?.properties });
}

function print(report: Inspection): void {
  console.log(JSON.stringify(report));
  process.exitCode = report.rows ? 0 : 1;
}

try {
  print(run());
} catch (error) {
  print({ messages: [String(error)] });
}
