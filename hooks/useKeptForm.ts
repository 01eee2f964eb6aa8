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
  /** A form that is out of sight leaves the asking to the one that shows. */
  isHidden?: boolean;
  /** Those of the forms before it, which must end before the screen is left. */
  earlierSaves?: readonly Promise<boolean>[];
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
  isHidden = false,
  earlierSaves,
}: KeptForm<Content, Values>): () => Promise<void> {
  const { toast } = useFeedback();
  const { t } = useTranslation();
  const allowLeaving = useLeaveGuard(hasChanges && !isHidden, {
    onDiscard: draft.end,
    saves: isHidden ? [] : earlierSaves,
  });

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
