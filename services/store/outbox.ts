import { classIdOf, type RecordOf } from '@rowlark/core';
import { appended, isFeedOwned, mediaUsedBy, withoutRecords } from './batches';
import type { Batch, DeviceState, OutboxItem } from './types';

/** The class whose feed wrote the whole batch, if one did. */
function tickClassOf({ records }: Batch): string | undefined {
  const [first] = records;
  return first && records.every(isFeedOwned) ? classIdOf(first) : undefined;
}

/** A feed's unsent ticks become one, so the outbox stops growing however long the server is away. */
function foldTicks(ticks: readonly Batch[], serverMayHold: (id: string) => boolean): Batch {
  const latest = new Map<string, RecordOf>();
  for (const tick of ticks) for (const record of tick.records) latest.set(record.id, record);
  const records = [...latest.values()].filter(
    ({ id, presence }) => presence !== 'erased' || serverMayHold(id),
  );
  return {
    kind: 'objects',
    records,
    media: mediaUsedBy(
      records,
      ticks.flatMap(({ media }) => media),
    ),
  };
}

/**
 * A tick waits until a pull has confirmed the one that was folded into it. If ticks went out while pulls keep
 * failing, the device would have to keep a tombstone for every object that they ever added.
 */
export function awaitsPull(
  { outbox }: DeviceState,
  item: OutboxItem,
  underWay: ReadonlySet<OutboxItem>,
): boolean {
  const tickClass = tickClassOf(item);
  return (
    tickClass !== undefined &&
    [...underWay].some((sent) => !outbox.includes(sent) && tickClassOf(sent) === tickClass)
  );
}

/** `underWay` holds the items that are being sent, or were sent since the last pull. */
export function enqueue(
  state: DeviceState,
  batches: readonly Batch[],
  savedAt: number,
  underWay: ReadonlySet<OutboxItem>,
): readonly OutboxItem[] {
  return batches.reduce((outbox, batch) => {
    if (batch.kind === 'views' || batch.kind === 'feeds') {
      // Settings change with every keystroke, and only the last version matters.
      const ids = new Set(batch.records.map(({ id }) => id));
      const others = withoutRecords(outbox, ({ id }, { kind }) => kind === batch.kind && ids.has(id));
      return appended(others, [{ ...batch, savedAt }]);
    }
    const tickClass = tickClassOf(batch);
    if (tickClass === undefined) return appended(outbox, [{ ...batch, savedAt }]);

    const earlier = outbox.filter((item) => tickClassOf(item) === tickClass);
    const others = outbox.filter((item) => !earlier.includes(item));
    const arriving = new Set([...underWay, ...others].flatMap(({ records }) => records.map(({ id }) => id)));
    const tick = foldTicks(
      [...earlier, batch],
      (id) => arriving.has(id) || state.mirror.objects.get(id) !== undefined,
    );
    return appended(others, tick.records.length > 0 ? [{ ...tick, savedAt }] : []);
  }, state.outbox);
}

/** Without a subscription, view settings and bare requests to download stay on the device until the server will take them. */
export function sendableItems({ outbox, pull }: DeviceState): readonly OutboxItem[] {
  return pull.wasSubscribed
    ? outbox
    : outbox.filter(({ kind, records }) => kind !== 'views' && records.length > 0);
}
