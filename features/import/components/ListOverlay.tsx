import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LongList, READABLE_COLUMN, Screen, TopBar } from '../../../components/layout';
import { Button, Overlay, Text } from '../../../components/ui';
import { SIZES } from '../../../theme';

interface Props<T> {
  title: string;
  subtitle?: string;
  hint?: string;
  items: readonly T[];
  renderItem(item: T): ReactNode;
  onEndReached?(): void;
  onClose(): void;
}

/** What one count stands for, over the import that it belongs to. Its children go above Done. */
export function ListOverlay<T>(props: PropsWithChildren<Props<T>>): ReactNode {
  const { title, subtitle, hint, items, renderItem, onEndReached, onClose, children } = props;
  const { t } = useTranslation();
  const footer = (
    <>
      {children}
      <Button look="tonal" label={t('common.done')} onPress={onClose} />
    </>
  );
  const intro = hint ? (
    <Text variant="caption" tone="secondary" style={styles.item}>
      {hint}
    </Text>
  ) : null;

  return (
    <Overlay label={title} onClose={onClose}>
      <Screen
        scrolls={false}
        header={<TopBar title={title} subtitle={subtitle} onExit={onClose} />}
        footer={footer}
      >
        <LongList
          tabIndex={0}
          data={items}
          renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
          ListHeaderComponent={intro}
          onEndReached={onEndReached}
          contentContainerStyle={styles.list}
        />
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SIZES.margin, paddingBottom: 8 },
  item: { ...READABLE_COLUMN, paddingBottom: 8 },
});
