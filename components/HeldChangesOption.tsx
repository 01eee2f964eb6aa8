import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileContent } from '../context/heldChanges';
import { describeBatches } from '../services/i18n/describeRecords';
import { Button, Card, Notice, SwitchRow } from './ui';

/** Says how much of Not saved an export or a backup holds. Nothing while that is empty. */
export function HeldChangesOption({
  content,
  disabled,
}: {
  content: FileContent;
  disabled?: boolean;
}): ReactNode {
  const { included, leftOut, includesHeld, setIncludesHeld } = content;
  const { t } = useTranslation();
  return (
    <>
      {included.length > 0 ? (
        <Card>
          <SwitchRow
            label={t('notSaved.inFile.include')}
            note={t('notSaved.inFile.included', { what: describeBatches(included, t) })}
            value={includesHeld}
            onChange={setIncludesHeld}
            disabled={disabled}
          />
        </Card>
      ) : null}
      {leftOut.length > 0 ? (
        <Notice
          kind="warning"
          title={t('notSaved.inFile.leftOut', { what: describeBatches(leftOut, t) })}
          message={t('notSaved.inFile.leftOutNote')}
        >
          <Button look="tonal" label={t('notSaved.inFile.open')} onPress={() => router.push('/not-saved')} />
        </Notice>
      ) : null}
    </>
  );
}
