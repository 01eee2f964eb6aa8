import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Meter } from '../../../components/ui';

/** It lies over the top edge of the list, so that nothing jumps when it comes and goes. */
export function SearchProgress({ fraction }: { fraction: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.edge}>
      <Meter label={t('classView.searching')} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({ edge: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 } });
