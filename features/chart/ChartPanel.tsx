import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { BlankSlate, Button } from '../../components/ui';
import { buildSeriesChart, isGroupKind } from '../../services/charts';
import { GroupBarsView } from './components/GroupBarsView';
import { SectorView } from './components/SectorView';
import { SeriesView } from './components/SeriesView';
import type { ChartProps } from './props';

export function ChartPanel(props: ChartProps): ReactNode {
  const { view, result, onOpenSettings } = props;
  const { chartKind, plotsExtraSlots } = view;
  const { t } = useTranslation();
  const chart = useMemo(
    () => (isGroupKind(chartKind) ? undefined : buildSeriesChart({ chartKind, plotsExtraSlots }, result)),
    [chartKind, plotsExtraSlots, result],
  );
  // What was hidden or selected means nothing once a slot holds another property.
  const key = view.slots.map(({ propertyId }) => propertyId).join();

  if (chartKind === 'sector') return <SectorView key={key} {...props} />;
  if (chartKind === 'groupBar') return <GroupBarsView key={key} {...props} />;
  if (chart) return <SeriesView key={key} {...props} chart={chart} />;
  return (
    <ScrollView contentContainerStyle={styles.fill}>
      <BlankSlate
        icon="analytics-outline"
        title={t('chart.needsAxes.title')}
        message={t('chart.needsAxes.message')}
      >
        <Button label={t('chart.openSettings')} onPress={onOpenSettings} />
      </BlankSlate>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
