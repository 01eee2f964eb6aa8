import { createId, createShortId, FEED_DEFAULTS, type PropertyType } from '@rowlark/core';
import type { ServerContext } from '../../server/context';
import { writeRecords } from '../../server/records/writeRecords';
import { defaultViews } from '../../services/views';
import { ACCENTS } from '../../theme';

const TYPES: Record<string, PropertyType> = { Time: 'date', Temperature: 'double', Wind: 'double' };

/** Gives an account an empty class whose feed only has to be started. */
export async function addSampleFeedClass(
  context: ServerContext,
  ownerId: string,
  feedsUrl: string,
): Promise<void> {
  const classId = createId();
  const properties = Object.entries(TYPES).map(([name, type], order) => ({
    id: createShortId(),
    classId,
    name,
    type,
    order,
  }));
  const timeId = properties[0]?.id ?? null;
  // The views take their precisions from a row such as the feed will bring.
  const typicalRow = Object.fromEntries(
    properties.map(({ id }) => [id, id === timeId ? new Date(context.now()).toISOString() : 0.5]),
  );

  await writeRecords(context, ownerId, 'classes', [
    { edits: [{ id: classId, name: 'Live forecast', icon: 'partly-sunny', color: ACCENTS.teal.light }] },
  ]);
  await writeRecords(context, ownerId, 'properties', [{ edits: properties }]);
  await writeRecords(context, ownerId, 'views', [{ edits: defaultViews(classId, properties, [typicalRow]) }]);
  await writeRecords(context, ownerId, 'feeds', [
    {
      edits: [
        {
          classId,
          url: `${feedsUrl}/forecast.json`,
          intervalSec: 5,
          mode: 'replace',
          options: { ...FEED_DEFAULTS.options, keyPropertyId: timeId },
        },
      ],
    },
  ]);
}
