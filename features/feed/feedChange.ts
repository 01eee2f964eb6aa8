import { FEED_DEFAULTS, type Edit, type Feed } from '@rowlark/core';
import { propertyEditsFor, type ImportReading, type TargetProperty } from '../../services/importing';
import type { Change } from '../../services/store/save';
import type { ClassData } from '../../services/store/snapshot';
import type { FeedSettings } from './feedForm';

export interface FeedSubmission {
  settings: FeedSettings;
  /** What Test read from this address, as the user mapped it. */
  reading: ImportReading | undefined;
  fetchTime: TargetProperty | undefined;
  /** Given at Start. Without it the feed is only saved. */
  run?: Pick<Feed['options'], 'runId' | 'replacesAll'>;
}

function feedEdit(
  { id: classId, feed }: ClassData,
  { settings, reading, run }: FeedSubmission,
): Edit<'feeds'> {
  const { url, intervalSec, format, mode, ...chosen } = settings;
  const saved = (feed ?? FEED_DEFAULTS).options;
  const mapping = reading ? { url, plan: reading.plan } : saved.mapping;
  const edit = { classId, url, intervalSec, format, mode, options: { ...saved, ...chosen, mapping, ...run } };
  return run
    ? { ...edit, state: 'running', lastRunAt: null, lastMessage: '' }
    : { ...edit, state: 'stopped' };
}

/** The feed, with the properties that it needs and the class lacks. */
export function feedChange(dataClass: ClassData, submission: FeedSubmission): Change {
  const { reading, fetchTime } = submission;
  const { rowCount = 1, columns = [] } = reading ?? {};
  const timeColumns = (fetchTime ? [fetchTime] : []).map((property) => ({
    property,
    isNew: !dataClass.properties.some(({ id }) => id === property.id),
    // Any instant tells the views to show the time of day.
    values: [dataClass.createdAt],
  }));
  return {
    ...propertyEditsFor({ rowCount, columns: [...columns, ...timeColumns] }, dataClass),
    feeds: [feedEdit(dataClass, submission)],
  };
}
