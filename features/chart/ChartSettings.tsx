import { viewSchema, type ViewSetting } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Field,
  PillTabs,
  RadioChips,
  Select,
  SwitchRow,
  Text,
  type IconName,
} from '../../components/ui';
import {
  groupMeasureOf,
  isGroupKind,
  listNames,
  measureLabel,
  plotOf,
  sectorColumnOf,
} from '../../services/charts';
import { filledColumns } from '../../services/views';
import { RulerList } from './components/RulerList';
import type { ChartSettingsProps } from './props';

const KIND_ICONS: Record<ViewSetting['chartKind'], IconName> = {
  line: 'analytics-outline',
  bar: 'bar-chart-outline',
  point: 'keypad-outline',
  area: 'triangle-outline',
  sector: 'pie-chart-outline',
  groupBar: 'filter-outline',
};

function GroupOptions({ view, result: { columns }, onChange }: ChartSettingsProps): ReactNode {
  const { t } = useTranslation();
  const sectorSlot = sectorColumnOf(view, columns)?.index ?? null;
  const label = t('chart.settings.sectorMode');
  return (
    <>
      <Field label={label} hint={t('chart.settings.sectorModeHint')}>
        <PillTabs
          label={label}
          choices={viewSchema.shape.sectorMode.options.map((value) => ({
            value,
            label: t(`chart.settings.sectorModes.${value}`),
          }))}
          value={view.sectorMode}
          onChange={(sectorMode) => onChange({ sectorMode, sectorSlot })}
        />
      </Field>
      {view.sectorMode === 'aggregate' && sectorSlot ? (
        <Select
          label={t('chart.settings.sectorSlot')}
          hint={t('chart.settings.sectorSlotHint')}
          choices={filledColumns(columns.slice(1)).map((column) => ({
            value: column.index,
            label: measureLabel(groupMeasureOf(column), t),
          }))}
          value={sectorSlot}
          onChange={(chosen) => onChange({ sectorSlot: chosen })}
        />
      ) : null}
    </>
  );
}

function SeriesOptions({ view, result, onChange }: ChartSettingsProps): ReactNode {
  const { t } = useTranslation();
  const plot = plotOf({ ...view, plotsExtraSlots: true }, result.columns);
  if (!plot) {
    return (
      <Text variant="caption" tone="warning">
        {t('chart.settings.needsAxes')}
      </Text>
    );
  }
  const extras = plot.ys.slice(1).map(({ column }) => column.property.name);
  return extras.length > 0 ? (
    <SwitchRow
      label={t('chart.settings.extraSlots')}
      note={t('chart.settings.extraSlotsNote', { names: listNames(extras, t) })}
      value={view.plotsExtraSlots}
      onChange={(plotsExtraSlots) => onChange({ plotsExtraSlots })}
    />
  ) : null;
}

/** A list offers only the kinds, each of which switches to the chart. */
export function ChartSettings(props: ChartSettingsProps): ReactNode {
  const { view, onChange } = props;
  const { t } = useTranslation();
  const hasAxes = !isGroupKind(view.chartKind);
  const isChart = view.displayMode === 'chart';
  const Options = hasAxes ? SeriesOptions : GroupOptions;
  const label = t('chart.settings.kind');
  return (
    <>
      <Card>
        <Field label={label} hint={t('chart.settings.kindHint')}>
          <RadioChips
            label={label}
            choices={viewSchema.shape.chartKind.options.map((value) => ({
              value,
              label: t(`chart.kinds.${value}`),
              icon: KIND_ICONS[value],
            }))}
            value={isChart ? view.chartKind : undefined}
            onChange={(chartKind) => onChange({ chartKind, displayMode: 'chart' })}
          />
        </Field>
        {isChart ? <Options {...props} /> : null}
      </Card>
      {isChart && hasAxes ? <RulerList {...props} /> : null}
    </>
  );
}
