import { feedSchema, type Feed } from '@rowlark/core';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { feedDraftOf, feedFormSchema, type FeedDraft } from './feedForm';

const fieldsSchema: z.ZodType<FeedDraft> = feedSchema.pick({ format: true, mode: true }).extend({
  url: z.string(),
  intervalSec: z.string(),
  keyPropertyId: z.string().nullable(),
  keepNewest: z.string().nullable(),
  newestRows: feedFormSchema.shape.newestRows,
  fetchTimePropertyId: z.string().nullable(),
});

export const keptFeedFormSchema = z.object({
  opened: fieldsSchema,
  edited: fieldsSchema,
  /** The id that a new property for the fetch time would get. */
  spareId: z.string(),
});

function differingFields(before: FeedDraft, after: FeedDraft): (keyof FeedDraft)[] {
  return (Object.keys(before) as (keyof FeedDraft)[]).filter((name) => before[name] !== after[name]);
}

/** Puts back what the user had changed. It may be days old, so a setting that was saved since takes its place. */
export function useRestoredSettings(
  restored: z.infer<typeof keptFeedFormSchema> | undefined,
  feed: Feed | undefined,
  { getValues, setValue }: Pick<UseFormReturn<FeedDraft>, 'getValues' | 'setValue'>,
): void {
  useEffect(() => {
    if (!restored) return;
    for (const name of differingFields(restored.opened, restored.edited))
      setValue(name, restored.edited[name], { shouldDirty: true });
  }, [restored, setValue]);

  useEffect(() => {
    if (!restored) return;
    const saved = feedDraftOf(feed);
    for (const name of differingFields(restored.opened, saved))
      if (getValues(name) === restored.edited[name]) setValue(name, saved[name], { shouldDirty: true });
  }, [feed, getValues, restored, setValue]);
}
