import type { Value } from '@rowlark/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowTexts, Text } from '../../../components/ui';
import { useDescribeObject } from '../../../hooks/useDescribeObject';
import { useFormatter } from '../../../hooks/useFormatter';
import { valuesAt, type ReadColumn } from '../../../services/importing';
import { writtenColumns, type Match } from '../../../services/importing/recognition';
import { verdictOn, type Review } from '../ledger';
import { describeValue, namesOf } from '../ledgerWording';

/** Beside those that differ, enough values to know a row by. */
const VALUES_FOR_CONTEXT = 3;

interface Props {
  review: Review;
  row: number;
}

function useValueText(): (column: ReadColumn, value: Value | undefined) => string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (column, value) => describeValue(column, value ?? null, formatter, t);
}

/** The row above its object, with what differs in bold. */
function BothSides({ review, row, match }: Props & { match: Match }): ReactNode {
  const { t } = useTranslation();
  const textOf = useValueText();
  const { object, differences, fills } = match;
  const { columns } = review.reading;
  const context = columns
    .filter(
      (column) => column.values[row] !== null && !differences.includes(column) && !fills.includes(column),
    )
    .slice(0, VALUES_FOR_CONTEXT);
  const shown = columns.filter((column) => differences.includes(column) || context.includes(column));

  return (['file', 'yours'] as const).map((side) => (
    <View key={side} style={styles.line}>
      <Text variant="caption" tone="muted" style={styles.side}>
        {t(`importLedger.sides.${side}`)}
      </Text>
      <Text style={styles.values}>
        {shown.map((column, index) => (
          <Fragment key={column.property.id}>
            {index > 0 ? ' · ' : null}
            <Text variant={differences.includes(column) ? 'strong' : 'body'}>
              {textOf(column, side === 'file' ? column.values[row] : object.values[column.property.id])}
            </Text>
          </Fragment>
        ))}
      </Text>
    </View>
  ));
}

/** The old and the new value of each property that the row writes. */
function Changes({ review, row, match }: Props & { match: Match }): ReactNode {
  const textOf = useValueText();
  return writtenColumns(match, verdictOn(review, row)).map((column) => (
    <Text key={column.property.id} variant="caption" tone="secondary">
      {`${column.property.name}: ${textOf(column, match.object.values[column.property.id])} → `}
      <Text variant="label">{textOf(column, column.values[row])}</Text>
    </Text>
  ));
}

/** A row of the file: where it stands, what it holds, and what it does to its object. */
export function RowDetails({ review, row }: Props): ReactNode {
  const { t } = useTranslation();
  const describeObject = useDescribeObject();
  const { table, columns } = review.reading;
  const match = review.matches.get(row);
  const isDoubtful = match?.standing === 'doubtful';
  const place = [
    t(`importLedger.place.${table.format}`, { line: table.lines[row] }),
    isDoubtful && t('importLedger.differs', namesOf(match.differences)),
    match?.standing === 'known' && match.isEdited && t('importLedger.editsStay'),
    match?.standing === 'known' && match.hasBlanks && t('importLedger.blanksEraseNothing'),
  ];
  const properties = columns.map(({ property }) => property);

  return (
    <View style={styles.details}>
      <Text variant="small" tone="muted">
        {place.filter(Boolean).join(' · ')}
      </Text>
      {isDoubtful ? (
        <BothSides review={review} row={row} match={match} />
      ) : (
        <RowTexts
          {...describeObject(properties, { values: valuesAt(review.reading, row) })}
          numberOfLines={2}
        />
      )}
      {match ? <Changes review={review} row={row} match={match} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 4 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  side: { minWidth: 40 },
  values: { flex: 1 },
});
