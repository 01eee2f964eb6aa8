import {
  FORMAT_TYPES,
  memoize,
  propertyTypeSchema,
  storedProperties,
  valueKindOf,
  type FormatKind,
  type ValueKind,
} from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import {
  columnLabel,
  isCalculatedColumn,
  type Destination,
  type ReadColumn,
  type CheckedTable,
  type SourceColumn,
} from '../../services/importing';
import { hintedKind, kindHint } from '../../services/views';
import { SIZES } from '../../theme';
import { Icon, Select, Text, Touchable } from '../ui';
import { FormatSetting } from './FormatSetting';
import { joinChoices } from './joinChoices';
import { JoinedLabel } from './JoinedLabel';
import { Nested } from './Nested';
import { PropertyNameDialog } from './PropertyNameDialog';
import type { ImportSession } from './useImportSession';

// No property's id starts with a colon.
const NEW = ':new';
const IGNORE = ':ignore';

const VALUE_KINDS = [...propertyTypeSchema.options, ...(Object.keys(FORMAT_TYPES) as FormatKind[])];

interface Props {
  session: ImportSession;
  reading: CheckedTable;
  source: SourceColumn;
  /** Undefined while the column is ignored. */
  column: ReadColumn | undefined;
}

function toDestination(choice: string | Destination): Destination {
  if (typeof choice !== 'string') return choice;
  if (choice === NEW) return { kind: 'new' };
  return choice === IGNORE ? { kind: 'ignore' } : { kind: 'property', propertyId: choice };
}

function NewPropertyRow({ session, reading, source, column }: Props): ReactNode {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const [isRenaming, setRenaming] = useState(false);
  const name = column?.property.name ?? columnLabel(source, t);
  const columnChoice = session.choices.columns.get(source.key) ?? {};
  const wished = columnChoice.destination?.kind === 'new' ? columnChoice.destination : undefined;
  const change = (wish: { name?: string; holds?: ValueKind }): void =>
    session.chooseForColumn(source, { destination: { ...wished, ...wish, kind: 'new' } });
  const holds = column && (wished?.holds ?? valueKindOf(column.property));

  return (
    <>
      <View style={!isCramped && styles.row}>
        <Touchable
          aria-label={t('importing.columns.rename', { name })}
          disabled={!column}
          onPress={() => setRenaming(true)}
          style={[styles.row, !isCramped && styles.name]}
        >
          <Text numberOfLines={2} style={styles.label}>
            {name}
          </Text>
          <Icon name="create-outline" size={16} tone="muted" />
        </Touchable>
        <Select<ValueKind | Destination | undefined>
          hidesLabel
          look="pill"
          label={t('importing.columns.typeOf', { name })}
          choices={[
            { value: undefined, label: t('importing.columns.ignore') },
            ...joinChoices(source, reading, t),
            ...VALUE_KINDS.map((value) => ({
              value,
              label: t(`common.types.${value}`),
              note: kindHint(value, t),
            })),
          ]}
          value={holds}
          onChange={(choice = toDestination(IGNORE)) =>
            typeof choice === 'string'
              ? change({ holds: choice })
              : session.chooseForColumn(source, { destination: choice })
          }
          style={styles.type}
        />
        {isRenaming ? (
          <PropertyNameDialog
            name={name}
            onRename={(typed) => change({ name: typed })}
            onClose={() => setRenaming(false)}
          />
        ) : null}
      </View>
      {column && holds ? (
        <FormatSetting holds={holds} session={session} column={column} choice={columnChoice} />
      ) : null}
    </>
  );
}

/** Where one column goes. Without existing properties there is only a name and a type to choose. */
export function ColumnRow(props: Props): ReactNode {
  const { session, reading, source, column } = props;
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  if (session.properties.length === 0)
    return (
      <>
        <NewPropertyRow {...props} />
        {column?.joined ? (
          <Nested>
            <JoinedLabel session={session} column={column} joined={column.joined} />
          </Nested>
        ) : null}
      </>
    );

  const label = columnLabel(source, t);
  // A class can have 200 properties, and each row lists them all.
  const nameOfKind = memoize((kind: ValueKind) => hintedKind(kind, t));
  const labelStyle = isCramped ? styles.ownLine : styles.name;
  return (
    <>
      <View style={[styles.row, isCramped && styles.wrapping]}>
        {column?.joined ? (
          <JoinedLabel session={session} column={column} joined={column.joined} style={labelStyle} />
        ) : (
          <Text tone="secondary" numberOfLines={2} style={labelStyle}>
            {label}
          </Text>
        )}
        <Icon name={column ? 'arrow-forward' : 'remove'} size={16} tone="muted" />
        <Select<string | Destination>
          hidesLabel
          look="pill"
          label={t('importing.columns.propertyFor', { column: label })}
          choices={[
            ...storedProperties(session.properties).map((property) => ({
              value: property.id,
              label: property.name,
              detail: nameOfKind(
                valueKindOf(column?.property.id === property.id ? column.property : property),
              ),
            })),
            ...joinChoices(source, reading, t),
            { value: NEW, label: t('importing.columns.newProperty') },
            {
              value: IGNORE,
              label: t(
                isCalculatedColumn(source, session.properties)
                  ? 'formulas.calculated'
                  : 'importing.columns.ignore',
              ),
            },
          ]}
          value={column?.isNew ? NEW : (column?.property.id ?? IGNORE)}
          onChange={(choice) => session.chooseForColumn(source, { destination: toDestination(choice) })}
          style={isCramped ? styles.name : styles.destination}
        />
      </View>
      {column?.isNew ? (
        <Nested>
          <NewPropertyRow {...props} />
        </Nested>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.target, flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrapping: { flexWrap: 'wrap' },
  ownLine: { width: '100%' },
  name: { flex: 1, minWidth: 0 },
  label: { flexShrink: 1 },
  destination: { width: '52%' },
  type: { minWidth: 112 },
});
