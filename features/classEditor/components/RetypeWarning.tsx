import type { Property, PropertyType } from '@rowlark/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/ui';
import { useClass } from '../../../context/account';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNotation } from '../../../hooks/useNotation';
import { clearedValues } from '../../../services/classes';
import { describeCleared } from '../lossTexts';

interface Props {
  property: Property;
  newType: PropertyType;
}

export const RetypeWarning = memo(function RetypeWarning({ property, newType }: Props): ReactNode {
  const objects = useClass(property.classId)?.objects ?? [];
  const cleared = clearedValues(objects, property, newType, useNotation());
  const formatter = useFormatter();
  const { t } = useTranslation();
  return (
    <View role="alert" style={styles.frame}>
      {cleared.length > 0 ? (
        <Notice kind="warning" message={describeCleared(property, cleared, formatter, t)} />
      ) : (
        <Notice message={t('classEditor.retype.allFit')} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ frame: { marginTop: 8, marginRight: 12 } });
