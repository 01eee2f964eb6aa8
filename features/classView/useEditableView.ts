import type { ViewSetting } from '@rowlark/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useSave } from '../../context/save';
import type { ClassData } from '../../services/store/snapshot';
import { viewsOf } from '../../services/views';

export type ChangeView = (patch: Partial<ViewSetting>, undoMessage?: string) => void;

interface Draft {
  view: ViewSetting;
  /** The stamp that its save was given. */
  savedAt?: string;
}

/** Gives a check of whether a view can be changed, which tells the user if it cannot. */
export function useViewGuard({ newer }: ClassData, index: number): () => boolean {
  const { toast } = useFeedback();
  const { t } = useTranslation();
  return () => {
    const isNewer = newer?.viewIndexes.includes(index);
    if (isNewer) toast({ message: t('common.refusals.needsUpdate') });
    return !isNewer;
  };
}

/** One of the class's views. A change shows at once, from a draft that stands in until the store holds it. */
export function useEditableView(dataClass: ClassData, index: number): [ViewSetting, ChangeView] {
  const save = useSave();
  const checkChangeable = useViewGuard(dataClass, index);
  const [draft, setDraft] = useState<Draft>();
  const stored = useMemo(() => viewsOf(dataClass)[index] as ViewSetting, [dataClass, index]);
  const isOwnDraft = draft?.view.id === stored.id;
  if (isOwnDraft && draft.savedAt && stored.updatedAt >= draft.savedAt) setDraft(undefined);
  const view = isOwnDraft ? draft.view : stored;

  async function change(patch: Partial<ViewSetting>, undoMessage?: string): Promise<void> {
    if (!checkChangeable()) return;
    const next = { view: { ...view, ...patch } };
    setDraft(next);
    const { updatedAt: _updatedAt, changeId: _changeId, ...standard } = view;
    // Stored slots may name a deleted property, which its restore brings back, so they are not rewritten needlessly.
    const edit = { id: stored.id, ...patch };
    // A standard view is stored apart from its first change, so that only the change counts in a conflict.
    const views = dataClass.views.includes(stored) ? [edit] : [standard, edit];
    const result = await save({ views }, { undoMessage });
    const savedAt = result?.writes.views?.[0]?.after.updatedAt;
    setDraft((latest) => (latest !== next ? latest : savedAt ? { ...next, savedAt } : undefined));
  }
  // A button that got hold of the promise would take no tap until the save is through.
  return [view, (patch, undoMessage) => void change(patch, undoMessage)];
}
