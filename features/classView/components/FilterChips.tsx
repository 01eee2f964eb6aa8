import type { ViewSetting } from '@rowlark/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { READABLE_COLUMN } from '../../../components/layout';
import { Chip, Icon } from '../../../components/ui';
import { conditionLabel, removeFilter, type FilterCondition } from '../../../services/views';
import { SIZES } from '../../../theme';
import type { ChangeView } from '../useEditableView';

interface Props {
  view: ViewSetting;
  conditions: readonly FilterCondition[];
  onChangeView: ChangeView;
  onOpenSettings(): void;
}

/** Its children go before the chips. */
export function FilterChips({
  view,
  conditions,
  onChangeView,
  onOpenSettings,
  children,
}: PropsWithChildren<Props>): ReactNode {
  const { t } = useTranslation();
  const filled = conditions.filter(({ status }) => status !== 'blank');
  const remove = ({ place }: FilterCondition): void =>
    onChangeView(removeFilter(view, place), t('classView.conditionRemoved'));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
      {filled.map((shown, index) => {
        const condition = conditionLabel(shown, t);
        return shown.status === 'unreadable' ? (
          <Chip
            key={index}
            label={t('classView.notApplied', { condition })}
            leading={<Icon name="warning-outline" size={16} tone="warning" />}
            onPress={onOpenSettings}
          />
        ) : (
          <Chip
            key={index}
            isChosen
            label={condition}
            trailingIcon="close"
            accessibilityLabel={t('classView.removeCondition', { condition })}
            onPress={() => remove(shown)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { ...READABLE_COLUMN, paddingHorizontal: 0, flexGrow: 0, flexShrink: 0 },
  chips: { alignItems: 'center', gap: 6, paddingTop: 6, paddingHorizontal: SIZES.margin },
});
