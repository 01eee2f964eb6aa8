import { z } from 'zod';
import { propertyIdSchema } from '../ids';
import { LIMITS } from '../limits';
import { textUpTo } from '../text';
import { BARE_UNIT_NAMES } from '../values/kinds/rules';

/** Those that are looked for. A `sep=` line may name another. */
export const SEPARATORS = [',', ';', '\t', '|'] as const;

/** Where a table lies in a JSON document: a list of rows, one array per column, or one object per key. */
const jsonLocationSchema = z.object({
  path: z.array(textUpTo(LIMITS.stringLength)).max(LIMITS.jsonDepth),
  shape: z.enum(['rows', 'columns', 'keyed']),
});

/** How to find the table in a file. Whatever is left out is worked out from the file. */
const tableLayoutSchema = z
  .object({
    format: z.enum(['csv', 'json']),
    encoding: textUpTo(40),
    separator: z.string().regex(/^[\t -~]$/),
    /** Counted from 1. With 0 there is no header. */
    headerLine: z.int().min(0),
    location: jsonLocationSchema,
    /** How many tables a CSV file holds. With 1, no others are looked for. */
    tableCount: z.int().min(1),
    /** The kinds of line that are not data, such as totals. Given these, no others are looked for. */
    leavesOut: z.array(textUpTo(40)).max(20),
  })
  .partial();

/** A number's decimal mark, a date's order, or the kind of count that stands for a date. */
const cellFormatSchema = z.enum([
  '.',
  ',',
  'dmy',
  'mdy',
  'ymd',
  'epochSeconds',
  'epochMilliseconds',
  'serialDays',
]);

/** Two-digit years run from 1950 to 2049, or end with this year; or years count in the Buddhist era. */
const yearNumberingSchema = z.enum(['usual', 'past', 'buddhist']);

/** What a duration such as 3:45 counts. */
export const CLOCK_FORMS = ['hoursMinutes', 'minutesSeconds'] as const;

/** A property's second column is subtracted from the first, or gives its sign or its time of day. */
const joinRoleSchema = z.enum(['minus', 'sign', 'time']);

/** How the columns of one kind of file or feed reply become properties. */
export const importPlanSchema = z.object({
  layout: tableLayoutSchema,
  columns: z
    .array(
      z.object({
        header: textUpTo(LIMITS.stringLength),
        propertyId: propertyIdSchema.nullable(),
        format: cellFormatSchema.nullable(),
        years: yearNumberingSchema.optional(),
        bareUnit: z.enum(BARE_UNIT_NAMES).optional(),
        clockForm: z.enum(CLOCK_FORMS).optional(),
        role: joinRoleSchema.optional(),
        /** Ignored on purpose, so it stays ignored even where a property has its name. */
        isDeclined: z.boolean(),
      }),
    )
    .max(LIMITS.importColumns),
  keyPropertyId: propertyIdSchema.nullable(),
});

export type JsonLocation = z.infer<typeof jsonLocationSchema>;
export type TableLayout = z.infer<typeof tableLayoutSchema>;
export type CellFormat = z.infer<typeof cellFormatSchema>;
export type ImportPlan = z.infer<typeof importPlanSchema>;
export type PlannedColumn = ImportPlan['columns'][number];
export type YearNumbering = z.infer<typeof yearNumberingSchema>;
export type ClockForm = (typeof CLOCK_FORMS)[number];
export type JoinRole = z.infer<typeof joinRoleSchema>;
