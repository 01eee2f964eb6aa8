import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TopBar } from '../../../components/layout';
import type { ClassData } from '../../../services/store/snapshot';

export function FeedTopBar({ dataClass, actions }: { dataClass: ClassData; actions?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { id, name } = dataClass;
  return (
    <TopBar
      title={t('feed.title')}
      subtitle={t('feed.into', { name })}
      parent={`/class/${id}`}
      actions={actions}
    />
  );
}
