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
}: KeptForm<Content, Values>): () => Promise<void> {
  const { toast } = useFeedback();
  const { t } = useTranslation();
  const allowLeaving = useLeaveGuard(hasChanges, draft.end);

  useEffect(() => {
    if (draft.restored) toast({ message: t('common.formRestored') });
  }, [draft, t, toast]);

  useEffect(() => {
    const keep = (): void => draft.keep(() => (hasChanges ? readDraft() : undefined));
    keep();
    return subscribe({ formState: { values: true }, callback: keep });
  }, [draft, hasChanges, readDraft, subscribe]);

  return () => {
    allowLeaving();
    return draft.end();
  };
}
