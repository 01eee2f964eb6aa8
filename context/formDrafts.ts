import { createId } from '@rowlark/core';
import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import type { z } from 'zod';
import { createDraftWriter, findFormDraft, takeDraftToResume } from '../services/store/formDrafts';
import { useOpenAccount } from './account';

/** What a form would need after a restart, or undefined while it has no changes. */
export type ReadDraft<Content> = () => { content: Content; mediaKeys?: string[] } | undefined;

export interface DraftControl<Content> {
  /** What the form held when the app ended with it open. */
  restored: Content | undefined;
  /** The id for the class or object that the form adds. A draft counts as saved once that exists. */
  newId: string;
  keep(read: ReadDraft<Content>): void;
  /** Removes the draft, with those of its files that were not saved. */
  end(): Promise<void>;
}

/** The draft of the form at `path`, to hand to `useKeptForm`. Unmounting keeps it, since a 401 unmounts a form too. */
export function useFormDraft<Content>(
  path: string,
  classId: string | undefined,
  schema: z.ZodType<Content>,
  { startsEmpty = false } = {},
): DraftControl<Content> {
  const { store, media } = useOpenAccount();
  return useMemo(() => {
    const writer = createDraftWriter(store, path);
    const found = startsEmpty ? undefined : findFormDraft(store.state, path);
    const newId = found?.newId ?? createId();
    return {
      restored: schema.safeParse(found?.content).data,
      newId,
      keep: (read) =>
        writer.keep(() => {
          const parts = read();
          return parts && { ...parts, classId, newId };
        }),
      async end() {
        await writer.end();
        if (found?.mediaKeys) void media.discard(found.mediaKeys);
      },
    };
  }, [classId, media, path, schema, startsEmpty, store]);
}

/** Whether the form at `path` had a draft when the caller was mounted. */
export function useHadFormDraft(path: string): boolean {
  const { store } = useOpenAccount();
  return useState(() => findFormDraft(store.state, path) !== undefined)[0];
}

/** Goes back to a half-filled form when the account opens on Classes. */
export function useFormResuming(): void {
  const { store } = useOpenAccount();
  const pathname = usePathname();
  const [hasSeenClasses, setSeenClasses] = useState(false);
  if (pathname === '/' && !hasSeenClasses) setSeenClasses(true);

  useEffect(() => {
    if (!hasSeenClasses || !store.snapshot().canWrite) return;
    async function resume(): Promise<void> {
      const draft = await takeDraftToResume(store);
      const classPath = draft?.classId && `/class/${draft.classId}`;
      if (classPath && classPath !== draft.path) router.push(classPath as Href);
      if (draft) router.push(draft.path as Href);
    }
    // A draft that could not be offered still fills its form when that is opened.
    resume().catch(() => undefined);
  }, [hasSeenClasses, store]);
}
