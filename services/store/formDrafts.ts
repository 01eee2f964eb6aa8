import { z } from 'zod';
import type { AccountStore } from './accountStore';
import type { DeviceState, StateChange } from './types';

const KEY_PREFIX = 'draft:form:';

const formDraftSchema = z.object({
  /** The form's address. */
  path: z.string(),
  /** The class that it belongs to, unless it makes a new one. */
  classId: z.string().optional(),
  /** The id of the class or object that saving it adds, if it adds one. */
  newId: z.string(),
  content: z.unknown(),
  /** The picked files that it needs. */
  mediaKeys: z.array(z.string()).optional(),
  /** The app has sent the user back to it, and its form has not shown since. */
  wasOffered: z.boolean().optional(),
});

/** A half-filled form, kept in the account's store on this device. */
export type FormDraft = z.infer<typeof formDraftSchema>;

type Local = DeviceState['local'];

function listFormDrafts(local: Local): FormDraft[] {
  return [...local].flatMap(([key, value]) =>
    key.startsWith(KEY_PREFIX) ? (formDraftSchema.safeParse(value).data ?? []) : [],
  );
}

/** The app can end after a save and before its draft is removed. */
function wasSaved({ newId }: FormDraft, { visible }: DeviceState): boolean {
  return Boolean(visible.objects.get(newId) ?? visible.classes.get(newId));
}

export function findFormDraft(state: DeviceState, path: string): FormDraft | undefined {
  const draft = formDraftSchema.safeParse(state.local.get(KEY_PREFIX + path)).data;
  return draft && !wasSaved(draft, state) ? draft : undefined;
}

export function mediaKeysInFormDrafts(local: Local): Set<string> {
  return new Set(listFormDrafts(local).flatMap(({ mediaKeys = [] }) => mediaKeys));
}

/**
 * The draft to go back to at launch. It is offered once, so that a form which fails to open cannot block every launch.
 * Drafts that were saved, or whose class is gone for good, are removed.
 */
export async function takeDraftToResume(store: AccountStore): Promise<FormDraft | undefined> {
  const { local, classes } = store.snapshot();
  const recoverable = store.state.visible.classes.all().filter(({ presence }) => presence !== 'erased');
  let resumed: FormDraft | undefined;
  for (const draft of listFormDrafts(local)) {
    const isItsClass = ({ id }: { id: string }): boolean => id === draft.classId;
    const canOpen = !draft.classId || classes.some(isItsClass);
    const isOrphaned = !canOpen && !recoverable.some(isItsClass);
    if (isOrphaned || wasSaved(draft, store.state)) await store.setLocal(KEY_PREFIX + draft.path, undefined);
    else if (canOpen && !draft.wasOffered) resumed = draft;
  }
  if (resumed) await store.setLocal(KEY_PREFIX + resumed.path, { ...resumed, wasOffered: true });
  return resumed;
}

export interface DraftWriter {
  /** Stores what `read` gives at the store's next turn. Undefined means that the form has nothing to keep. */
  keep(read: () => Omit<FormDraft, 'path'> | undefined): void;
  /** Removes the draft, and keeps none from then on. */
  end(): Promise<void>;
}

/** For each store, the last write of each draft, until it is on the disk. */
const waitingWrites = new WeakMap<AccountStore, Map<string, { read(): FormDraft | undefined }>>();

/** The drafts that still wait to be written, by their key in the store. Undefined is one that is to be removed. */
export function waitingDraftsOf(store: AccountStore): [string, FormDraft | undefined][] {
  return [...(waitingWrites.get(store) ?? [])].map(([key, { read }]) => [key, read()]);
}

/** Changes that come while a write waits for its turn join that write. */
export function createDraftWriter(store: AccountStore, path: string): DraftWriter {
  const key = KEY_PREFIX + path;
  let readLatest: Parameters<DraftWriter['keep']>[0] | undefined;
  let isQueued = false;
  let hasEnded = false;
  const waiting = waitingWrites.get(store) ?? new Map();
  waitingWrites.set(store, waiting);

  function read(): FormDraft | undefined {
    const parts = hasEnded ? undefined : readLatest?.();
    return parts && { path, ...parts };
  }

  function planWrite({ local }: DeviceState): StateChange | undefined {
    isQueued = false;
    const json = JSON.stringify(read());
    if (JSON.stringify(local.get(key)) === json) return undefined;
    // A copy, since react-hook-form changes its values in place.
    return { local: new Map([[key, json && JSON.parse(json)]]) };
  }

  async function write(): Promise<void> {
    isQueued = true;
    const thisWrite = { read };
    waiting.set(key, thisWrite);
    // The form itself stays filled, and Save says if the disk is full.
    await store.update(planWrite).catch(() => undefined);
    if (waiting.get(key) === thisWrite) waiting.delete(key);
  }

  return {
    keep(readParts) {
      readLatest = readParts;
      if (!isQueued && !hasEnded) void write();
    },
    end() {
      hasEnded = true;
      return write();
    },
  };
}
