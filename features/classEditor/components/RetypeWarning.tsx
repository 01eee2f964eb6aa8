import { convertsValues, isCalculated } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Notice } from '../../../components/ui';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Loss } from '../../../services/classes';
import { describeValues } from '../lossTexts';

interface Props {
  loss: Loss | undefined;
  style?: StyleProp<ViewStyle>;
}

export function RetypeWarning({ loss, style }: Props): ReactNode {
  const formatter = useFormatter();
  const { t } = useTranslation();
  if (!loss?.to) return null;
  const warning = describeValues(loss, formatter, t).join('\n');
  if (!warning && (isCalculated(loss.to) || !convertsValues(loss.property, loss.to))) return null;
  return (
    <View role="alert" style={style}>
      <Notice kind={warning ? 'warning' : 'info'} message={warning || t('classEditor.retype.allFit')} />
    </View>
  );
}
