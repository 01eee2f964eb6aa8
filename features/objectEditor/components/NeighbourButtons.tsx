import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/ui';
import type { Neighbours } from '../useNeighbours';

interface Props {
  neighbours: Neighbours | undefined;
  /** Calls `show` once the form holds nothing unsaved. */
  onStep(show: () => void): void;
}

/** Previous and next, before its children. */
export function NeighbourButtons({ neighbours, onStep, children }: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  if (!neighbours) return children;
  const { showPrevious, showNext } = neighbours;
  return (
    <View style={styles.line}>
      <IconButton
        icon="chevron-back"
        label={t('objectEditor.previous')}
        disabled={!showPrevious}
        onPress={() => showPrevious && onStep(showPrevious)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('objectEditor.next')}
        disabled={!showNext}
        onPress={() => showNext && onStep(showNext)}
      />
      <View style={styles.rest}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  rest: { flex: 1 },
});
