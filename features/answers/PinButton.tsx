import type { ViewSetting } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui';
import { useClass } from '../../context/account';
import { openPinning } from './openPinning';

/** Stands beside a view's totals. A class that is not stored has no card, and so no button. */
export function PinButton({ view }: { view: Pick<ViewSetting, 'classId' | 'index'> }): ReactNode {
  const { t } = useTranslation();
  const { classId, index } = view;
  if (!useClass(classId)) return null;
  return (
    <IconButton
      isBare
      icon="pin-outline"
      label={t('answers.pin')}
      onPress={() => openPinning(classId, index)}
    />
  );
}
