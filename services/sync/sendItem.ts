import { errorBodySchema, writeReportSchema } from '@rowlark/core';
import { z } from 'zod';
import type { Backend, BackendRequest } from '../backend/backend';
import type { AccountStore } from '../store/accountStore';
import { mediaUsedBy } from '../store/batches';
import { moveToNotSaved } from '../store/notSaved';
import type { OutboxItem } from '../store/types';
import { SYNC_TIMEOUT_MS } from './fetchChanges';
import { restampOutbox } from './restamp';

/** "rewritten": the outbox was changed so that the server can take it, and should be sent from the start. */
type Delivery = 'answered' | 'rewritten' | 'failed';

const clockAheadSchema = z.object({
  error: z.object({ code: z.literal('clockAhead') }),
  serverTime: z.iso.datetime(),
});

function requestFor({ kind, records, media }: OutboxItem): BackendRequest {
  const target =
    kind === 'objects'
      ? { path: '/objects/bulk', body: { puts: records, media } }
      : { path: `/${kind}`, body: records };
  return { method: 'POST', timeoutMs: SYNC_TIMEOUT_MS, ...target };
}

function splitInTwo(outbox: readonly OutboxItem[], item: OutboxItem): OutboxItem[] {
  const middle = Math.ceil(item.records.length / 2);
  const halves = [item.records.slice(0, middle), item.records.slice(middle)].map((records) => ({
    ...item,
    records,
    media: mediaUsedBy(records, item.media),
  }));
  return outbox
    .flatMap((other) => (other === item ? halves : [other]))
    .map((other, position) => ({ ...other, position }));
}

/** Sends one outbox item and acts on the answer. Even a stored item stays queued until a pull shows it. */
export async function sendItem(store: AccountStore, backend: Backend, item: OutboxItem): Promise<Delivery> {
  const answer = await backend.request(requestFor(item)).catch(() => undefined);
  if (!answer || answer.status >= 500) return 'failed';

  const { data: report } = writeReportSchema.safeParse(answer.body);
  if (report) {
    const refusals = new Map(report.refused.map((refusal) => [refusal.id, refusal]));
    const waitsForRenewal = item.kind === 'views' && report.reason === 'lapsed';
    if (refusals.size > 0 && !waitsForRenewal)
      await store.update((state) => moveToNotSaved(state, item, ({ id }) => refusals.get(id)));
    return 'answered';
  }

  const { data: clockAhead } = clockAheadSchema.safeParse(answer.body);
  if (clockAhead) {
    const serverTime = Date.parse(clockAhead.serverTime);
    store.serverClock.observe(serverTime);
    await store.update((state) => restampOutbox(state, serverTime, store.clock.now()));
    return 'rewritten';
  }

  if (answer.status === 413 && item.records.length > 1) {
    await store.update(({ outbox }) => ({ outbox: splitInTwo(outbox, item) }));
    return 'rewritten';
  }

  const error = errorBodySchema.safeParse(answer.body).data?.error;
  if (!error || ![400, 413, 422].includes(answer.status)) return 'failed';
  await store.update((state) =>
    moveToNotSaved(state, item, () => ({ reason: 'invalid', detail: error.message })),
  );
  return 'answered';
}
