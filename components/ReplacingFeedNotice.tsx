import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '../context/save';
import { changeToKeepMine, isReplacingAll } from '../services/feeds';
import type { ClassData } from '../services/store/snapshot';
import { Button, Notice } from './ui';

/** Warns before a hand edit that the class's feed would take away again. Nothing for any other class. */
export function ReplacingFeedNotice({ dataClass: { name, feed } }: { dataClass: ClassData }): ReactNode {
  const save = useSave();
  const { t } = useTranslation();
  if (!feed || !isReplacingAll(feed)) return null;
  return (
    <Notice kind="warning" message={t('feed.replacing.notice', { name })}>
      <Button
        look="tonal"
        label={t('feed.replaceQuestion.keepMine')}
        onPress={() => void save(changeToKeepMine(feed))}
      />
    </Notice>
  );
}
