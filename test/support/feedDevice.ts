import { setTimeout } from 'node:timers/promises';
import { FEED_DEFAULTS, feedIdOf, NEUTRAL_NOTATION, type Feed, type Session } from '@rowlark/core';
import { withToken, type Backend } from '../../services/backend/backend';
import { FeedPoller, statusOf, type FeedClock, type Reply } from '../../services/feeds';
import { createI18n } from '../../services/i18n';
import { AccountStore } from '../../services/store/accountStore';
import { runSyncRound } from '../../services/sync/syncRound';
import { createTestDatabases } from './sqlite';

export type FeedSettings = Partial<Omit<Feed, 'options'>> & { options?: Partial<Feed['options']> };
export type ManualClock = ReturnType<typeof createManualClock>;

// A tick that has worked for 40 ms pauses by a real timer. After two quicker turns, none can be pausing.
async function settle() {
  const start = Date.now();
  await setTimeout().then(() => setTimeout());
  if (Date.now() - start > 30) await settle();
}

/** A clock that moves only when it is told to. */
export function createManualClock() {
  let time = Date.UTC(2030, 0, 1);
  const timers = new Set<{ due: number; call(): void }>();
  const clock: FeedClock = {
    now: () => time,
    after(ms, call) {
      const timer = { due: time + ms, call };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
  };
  async function pass(seconds: number) {
    const end = time + seconds * 1_000;
    for (;;) {
      await settle();
      const [next] = [...timers].sort((a, b) => a.due - b.due);
      if (!next || next.due > end) break;
      timers.delete(next);
      time = next.due;
      next.call();
    }
    time = end;
  }
  return { ...clock, elapsed: clock.now, pass };
}

export function replyOf(content: string | object): Reply {
  return { body: new TextEncoder().encode(typeof content === 'string' ? content : JSON.stringify(content)) };
}

/** A device with a real store and poller for one class. It syncs when told to, and `source.answer` plays the host. */
export async function openFeedDevice(
  server: Backend,
  { token, profile }: Session,
  classId: string,
  clock: ManualClock,
  databases = createTestDatabases(),
) {
  const database = await databases.open('account');
  const store = await AccountStore.open(database, profile, clock);
  const backend = withToken(server, token, () => undefined);
  const sync = () => runSyncRound(store, backend);
  await sync();

  const source = { answer: (_signal: AbortSignal): Reply | Promise<Reply> => replyOf([]), requestCount: 0 };
  const halts: object[] = [];
  const poller = new FeedPoller({
    store,
    clock,
    notation: NEUTRAL_NOTATION,
    t: createI18n('en-US').t,
    async fetchReply(_url, signal) {
      source.requestCount++;
      return source.answer(signal);
    },
    onHalt: (halt) => halts.push(halt),
    onReplaced: () => undefined,
  });
  const close = poller.open();
  const dataClass = () => store.snapshot().classes.find(({ id }) => id === classId)!;

  return {
    ...{ store, database, databases, poller, source, halts, sync, close, dataClass },
    answerWith: (content: string | object) => void (source.answer = () => replyOf(content)),
    status: () => statusOf(dataClass().feed, poller.state().runs, poller.state().isOnline),
    rows: () =>
      dataClass().objects.map(({ values }) => dataClass().properties.map(({ id }) => values[id] ?? null)),

    /** Resolves after the first tick. */
    async start({ options, ...settings }: FeedSettings = {}) {
      const runId = await poller.claimRun(feedIdOf(classId));
      const saved = (dataClass().feed ?? FEED_DEFAULTS).options;
      const feed = { classId, url: 'https://feed.invalid/data', intervalSec: 5, state: 'running' as const };
      await store.save({ feeds: [{ ...feed, ...settings, options: { ...saved, ...options, runId } }] });
      await clock.pass(0);
    },
  };
}
