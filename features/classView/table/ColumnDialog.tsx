import {
  COLUMN_WIDTHS,
  isComparable,
  rulesOf,
  type Direction,
  type TableColumn,
  type ViewSetting,
} from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Chip, Dialog, Field, IconButton, RadioChips, Text } from '../../../components/ui';
import { changeTableColumn, columnSettingOf, totalAggregationOf, wordedFor } from '../../../services/views';
import type { ChangeView } from '../useEditableView';
import { withinLimits, type ColumnPlace } from './columnPlaces';

const WIDTH_STEP = 32;
const SORT_ICONS = { asc: 'arrow-up', desc: 'arrow-down' } as const;

interface Props {
  place: ColumnPlace;
  view: ViewSetting;
  sort: Direction | undefined;
  canHide: boolean;
  changeView: ChangeView;
  onClose(): void;
}

/** Sorts by a column, and sets its width and total or hides it. Each change is saved at once. */
export function ColumnDialog({ place, view, sort, canHide, changeView, onClose }: Props): ReactNode {
  const { property, width } = place;
  const { t } = useTranslation();
  const change = (patch: Partial<TableColumn>, undoMessage?: string): void =>
    changeView({ tableColumns: changeTableColumn(view, property.id, patch) }, undoMessage);
  const resize = (by: number): void => change({ width: withinLimits(width + by) });

  function sortBy(direction: Direction): void {
    changeView({ rowOrder: { propertyId: property.id, sort: direction } });
    onClose();
  }

  function hide(): void {
    change({ isHidden: true }, t('table.column.hidden', { property: property.name }));
    onClose();
  }

  return (
    <Dialog
      title={property.name}
      cancelLabel={t('common.close')}
      onDismiss={onClose}
      actions={canHide && <Button look="plain" label={t('table.column.hide')} onPress={hide} />}
    >
      <ScrollView contentContainerStyle={styles.fields}>
        {isComparable(property) ? (
          <Field label={t('viewSettings.sort.title')}>
            <RadioChips
              label={t('viewSettings.sort.title')}
              choices={(['asc', 'desc'] as const).map((value) => ({
                value,
                label: t(`viewSettings.sort.${value}`),
                icon: SORT_ICONS[value],
              }))}
              value={sort}
              onChange={sortBy}
            />
          </Field>
        ) : null}
        <Field label={t('table.column.width')}>
          <View style={styles.width}>
            <IconButton
              icon="remove"
              label={t('table.column.narrower')}
              disabled={width <= COLUMN_WIDTHS.least}
              onPress={() => resize(-WIDTH_STEP)}
            />
            <Text variant="strong" isNumeric aria-live="polite" style={styles.points}>
              {width}
            </Text>
            <IconButton
              icon="add"
              label={t('table.column.wider')}
              disabled={width >= COLUMN_WIDTHS.most}
              onPress={() => resize(WIDTH_STEP)}
            />
            {columnSettingOf(view, property.id)?.width ? (
              <Chip label={t('table.column.fit')} onPress={() => change({ width: undefined })} />
            ) : null}
          </View>
        </Field>
        <Field label={t('table.column.total')}>
          <RadioChips
            label={t('table.column.total')}
            choices={[
              { value: null, label: t('table.column.none') },
              ...rulesOf(property).aggregations.map((value) => ({
                value,
                label: t(`viewSettings.aggregation.${value}`, { ...wordedFor(property) }),
              })),
            ]}
            value={totalAggregationOf(view, property)}
            onChange={(total) => change({ total })}
          />
        </Field>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
  width: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  points: { minWidth: 36, textAlign: 'center' },
});
