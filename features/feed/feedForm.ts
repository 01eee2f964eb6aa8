import {
  FEED_DEFAULTS,
  feedSchema,
  holdsDates,
  LIMITS,
  nameKey,
  NEUTRAL_NOTATION,
  parseValue,
  PLAIN,
  storedProperties,
  uniqueName,
  type Feed,
} from '@rowlark/core';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { newPropertiesOf, type ImportReading, type TargetProperty } from '../../services/importing';
import type { ClassData } from '../../services/store/snapshot';

const { url, intervalSec, format, mode, options } = feedSchema.shape;

function typedInteger(schema: z.ZodInt): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => Number(parseValue(PLAIN.integer, text, NEUTRAL_NOTATION)))
    .pipe(schema);
}

/** An option is null while it is off. */
export const feedFormSchema = z.object({
  url: z.string().trim().pipe(url),
  intervalSec: typedInteger(intervalSec),
  format,
  mode,
  keyPropertyId: options.shape.keyPropertyId,
  keepNewest: typedInteger(options.shape.keepNewest.unwrap()).nullable(),
  newestRows: options.shape.newestRows.unwrap(),
  fetchTimePropertyId: options.shape.fetchTimePropertyId,
});

export type FeedDraft = z.input<typeof feedFormSchema>;
export type FeedSettings = z.output<typeof feedFormSchema>;
export type FeedControl = Control<FeedDraft, unknown, FeedSettings>;

export function feedDraftOf(feed: Feed | undefined): FeedDraft {
  const saved = feed ?? { ...FEED_DEFAULTS, url: '' };
  return {
    url: saved.url,
    intervalSec: String(saved.intervalSec),
    format: saved.format,
    mode: saved.mode,
    keyPropertyId: saved.options.keyPropertyId,
    keepNewest: saved.options.keepNewest?.toString() ?? null,
    newestRows: feed?.options.newestRows ?? 'latestDate',
    fetchTimePropertyId: saved.options.fetchTimePropertyId,
  };
}

/** The format that an address gives away, as in "all_day.csv" or "?format=geojson". */
export function formatNamedIn(address: string): Feed['format'] | undefined {
  const named = /[.=](csv|tsv|(?:geo|nd)?jsonl?)(?:$|[?&#])/i.exec(address.trim())?.[1];
  if (!named) return undefined;
  return /json/i.test(named) ? 'json' : 'csv';
}

/** What the two property options can be set to. */
export type PropertyChoices = Record<'keyPropertyId' | 'fetchTimePropertyId', TargetProperty[]>;

/** A key has to come from the reply and a fetch time must not. `spare` is offered as a new date property. */
export function propertyChoices(
  { properties, feed }: Pick<ClassData, 'properties' | 'feed'>,
  reading: ImportReading | undefined,
  spare: { id: string; name: string },
): PropertyChoices {
  const all = [...properties, ...(reading ? newPropertiesOf(reading) : [])];
  const columns = (reading ?? feed?.options.mapping)?.plan.columns ?? [];
  const isMapped = ({ id }: TargetProperty): boolean => columns.some(({ propertyId }) => propertyId === id);
  const name = uniqueName(
    spare.name,
    new Set(all.map((property) => nameKey(property.name))),
    LIMITS.propertyNameLength,
  );
  const freeDates = storedProperties(all).filter((property) => holdsDates(property) && !isMapped(property));
  return {
    keyPropertyId: reading ? all.filter(isMapped) : [...storedProperties(all)],
    fetchTimePropertyId: all.some(({ id }) => id === spare.id)
      ? freeDates
      : [...freeDates, { id: spare.id, name, type: 'date' }],
  };
}

/** An option that is turned on for the user, and its property. */
export interface Preset {
  option: keyof PropertyChoices;
  property: TargetProperty;
}

/**
 * What a reply needs in order to fill a class usefully. A rolling list of events would be added again at every run
 * without a key, and a lone reading could not be charted without a time.
 */
export function presetFor(
  { rowCount, columns }: ImportReading,
  choices: PropertyChoices,
): Preset | undefined {
  const hasDates = columns.some(({ property }) => holdsDates(property));
  const [fetchTime] = choices.fetchTimePropertyId;
  if (rowCount === 1)
    return hasDates ? undefined : fetchTime && { option: 'fetchTimePropertyId', property: fetchTime };
  const ids = columns.find(({ property }) => nameKey(property.name) === 'id');
  const areEvents = hasDates && ids && new Set(ids.values).size === rowCount;
  return areEvents ? { option: 'keyPropertyId', property: ids.property } : undefined;
}
