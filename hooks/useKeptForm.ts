import { useEffect } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../context/feedback';
import type { DraftControl, ReadDraft } from '../context/formDrafts';
import { useLeaveGuard } from './useLeaveGuard';

interface KeptForm<Content, Values extends FieldValues> {
  draft: DraftControl<Content>;
  subscribe: UseFormSubscribe<Values>;
  hasChanges: boolean;
  readDraft: ReadDraft<Content>;
  /** False while the draft at this address is still another form's. */
  ownsDraft?: boolean;
  /** False for a form that is being saved out of sight. */
  asksToLeave?: boolean;
}

/**
 * Keeps a changed form through restarts, and asks before it is left. Await the returned function once the form is
 * saved, before leaving.
 */
export function useKeptForm<Content, Values extends FieldValues>({
  draft,
  subscribe,
  hasChanges,
  readDraft,
  ownsDraft = true,
  asksToLeave = true,
}: KeptForm<Content, Values>): () => Promise<void> {
  const { toast } = useFeedback();
  const { t } = useTranslation();
  const allowLeaving = useLeaveGuard(hasChanges && asksToLeave, draft.end);

  useEffect(() => {
    if (draft.restored) toast({ message: t('common.formRestored') });
  }, [draft, t, toast]);

  useEffect(() => {
    if (!ownsDraft) return undefined;
    const keep = (): void => draft.keep(() => (hasChanges ? readDraft() : undefined));
    keep();
    return subscribe({ formState: { values: true }, callback: keep });
  }, [draft, hasChanges, ownsDraft, readDraft, subscribe]);

  return () => {
    allowLeaving();
    return draft.end();
  };
}
