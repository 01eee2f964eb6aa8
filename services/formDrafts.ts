import { z } from 'zod';
import type { AccountStore } from './store/accountStore';
import type { DeviceState } from './store/types';

const KEY_PREFIX = 'draft:form:';
const WRITE_DELAY_MS = 300;

const formDraftSchema = z.object({
  /** The form's address. */
  path: z.string(),
  /** The class that it belongs to, unless it makes a new one. */
  classId: z.string().optional(),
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

export function findFormDraft(local: Local, path: string): FormDraft | undefined {
  return formDraftSchema.safeParse(local.get(KEY_PREFIX + path)).data;
}

export function mediaKeysInFormDrafts(local: Local): Set<string> {
  return new Set(listFormDrafts(local).flatMap(({ mediaKeys = [] }) => mediaKeys));
}

/**
 * The draft to go back to at launch. It is offered once, so that a form which fails to open cannot block every launch.
 * Drafts of a class that is gone for good are removed.
 */
export async function takeDraftToResume(store: AccountStore): Promise<FormDraft | undefined> {
  const { local, classes } = store.snapshot();
  const recoverable = store.state.visible.classes.all().filter(({ presence }) => presence !== 'erased');
  let resumed: FormDraft | undefined;
  for (const draft of listFormDrafts(local)) {
    const isItsClass = ({ id }: { id: string }): boolean => id === draft.classId;
    const canOpen = !draft.classId || classes.some(isItsClass);
    if (canOpen && !draft.wasOffered) resumed = draft;
    if (!canOpen && !recoverable.some(isItsClass)) await store.setLocal(KEY_PREFIX + draft.path, undefined);
  }
  if (resumed) await store.setLocal(KEY_PREFIX + resumed.path, { ...resumed, wasOffered: true });
  return resumed;
}

export interface DraftWriter {
  /** Soon stores what `read` then gives. Undefined means that the form has nothing to keep. */
  keep(read: () => Omit<FormDraft, 'path'> | undefined): void;
  flush(): Promise<void>;
  /** Removes the draft, and keeps none from then on. */
  end(): Promise<void>;
}

export function createDraftWriter(store: AccountStore, path: string): DraftWriter {
  const key = KEY_PREFIX + path;
  let readLatest: Parameters<DraftWriter['keep']>[0] | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasEnded = false;

  async function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (!readLatest) return;
    const parts = readLatest();
    readLatest = undefined;
    const json = JSON.stringify(parts && { path, ...parts });
    // A copy, since react-hook-form changes its values in place.
    const change = { local: new Map([[key, json && JSON.parse(json)]]) };
    await store
      .update(({ local }) => (JSON.stringify(local.get(key)) === json ? undefined : change))
      // The form itself stays filled, and Save says if the disk is full.
      .catch(() => undefined);
  }

  return {
    flush,
    keep(read) {
      if (hasEnded) return;
      readLatest = read;
      timer ??= setTimeout(flush, WRITE_DELAY_MS);
    },
    end() {
      hasEnded = true;
      readLatest = () => undefined;
      return flush();
    },
  };
}
