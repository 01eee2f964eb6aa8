import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { WarningLink } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import { describeBatches } from '../../../services/i18n/describeRecords';

interface Props {
  classId: string;
  style: StyleProp<ViewStyle>;
}

/** Says where a class's refused changes went, since they leave its list. */
export const NotSavedNotice = memo(function NotSavedNotice({ classId, style }: Props): ReactNode {
  const entries = useSnapshot(({ notSaved }) => notSaved).filter((entry) => entry.classId === classId);
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  return (
    <WarningLink
      icon="alert-circle-outline"
      title={t('notSaved.notice', { what: describeBatches(entries, t) })}
      onPress={() => router.navigate('/not-saved')}
      style={style}
    />
  );
});
