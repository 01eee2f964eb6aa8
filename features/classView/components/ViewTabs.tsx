import { VIEW_INDEXES, viewSchema, type ViewSetting } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { memoWithHandlers, PillTabs } from '../../../components/ui';
import { viewLabel } from '../../../services/views';
import type { ChangeView } from '../useEditableView';

const MODE_ICONS = { list: 'list-outline', chart: 'bar-chart-outline' } as const;
const NARROW_WIDTH = 375;

interface Props {
  view: ViewSetting;
  savedViews: readonly ViewSetting[];
  onChoose(index: number): void;
  onChange: ChangeView;
}

/** The three views, and the switch between list and chart. */
export const ViewTabs = memoWithHandlers(function ViewTabs({
  view,
  savedViews,
  onChoose,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const names = VIEW_INDEXES.map(
    (index) => [view, ...savedViews].find((known) => known.index === index)?.name ?? '',
  );
  const isCrowded = width / fontScale < NARROW_WIDTH && (fontScale > 1 || names.some(Boolean));
  return (
    <>
      <PillTabs
        role="tab"
        isDense
        label={t('classView.tabs')}
        choices={names.map((name, index) => ({ value: index, label: viewLabel({ index, name }, t) }))}
        value={view.index}
        onChange={onChoose}
        style={styles.views}
      />
      <PillTabs
        label={t('classView.display.label')}
        choices={viewSchema.shape.displayMode.options.map((value) => ({
          value,
          label: t(`classView.display.${value}`),
          icon: isCrowded ? MODE_ICONS[value] : undefined,
        }))}
        value={view.displayMode}
        onChange={(displayMode) => onChange({ displayMode })}
      />
    </>
  );
});

const styles = StyleSheet.create({ views: { flex: 1 } });
