import { memoize, propertyTypeSchema, type PropertyType } from '@rowlark/core';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useIsCramped';
import {
  columnLabel,
  type Destination,
  type ReadColumn,
  type Rows,
  type SourceColumn,
} from '../../services/importing';
import { SIZES } from '../../theme';
import { Icon, Select, Text, Touchable } from '../ui';
import { joinChoices } from './joinChoices';
import { JoinedLabel } from './JoinedLabel';
import { PropertyNameDialog } from './PropertyNameDialog';
import type { ImportSession } from './useImportSession';

// No property's id starts with a colon.
const NEW = ':new';
const IGNORE = ':ignore';

interface Props {
  session: ImportSession;
  reading: Rows;
  source: SourceColumn;
  /** Undefined while the column is ignored. */
  column: ReadColumn | undefined;
}

function toDestination(choice: string | Destination): Destination {
  if (typeof choice !== 'string') return choice;
  if (choice === NEW) return { kind: 'new' };
  return choice === IGNORE ? { kind: 'ignore' } : { kind: 'property', propertyId: choice };
}

function Nested({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={[styles.row, styles.nested]}>
      <Icon name="return-down-forward" size={16} tone="muted" />
      <View style={styles.name}>{children}</View>
    </View>
  );
}

function NewPropertyRow({ session, reading, source, column }: Props): ReactNode {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const [isRenaming, setRenaming] = useState(false);
  const name = column?.property.name ?? columnLabel(source, t);
  const chosen = session.choices.columns.get(source.key)?.destination;
  const change = (wish: { name?: string; type?: PropertyType }): void =>
    session.chooseForColumn(source, {
      destination: { ...(chosen?.kind === 'new' && chosen), ...wish, kind: 'new' },
    });

  return (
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
      <Select<PropertyType | Destination | undefined>
        hidesLabel
        look="pill"
        label={t('importing.columns.typeOf', { name })}
        choices={[
          ...propertyTypeSchema.options.map((value) => ({ value, label: t(`common.types.${value}`) })),
          ...joinChoices(source, reading, t),
          { value: undefined, label: t('importing.columns.ignore') },
        ]}
        value={column?.property.type}
        onChange={(choice = toDestination(IGNORE)) =>
          typeof choice === 'string'
            ? change({ type: choice })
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
  const nameOfType = memoize((type: PropertyType) => t(`common.types.${type}`));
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
            ...session.properties.map(({ id, name, type }) => ({
              value: id,
              label: name,
              detail: nameOfType(column?.property.id === id ? column.property.type : type),
            })),
            ...joinChoices(source, reading, t),
            { value: NEW, label: t('importing.columns.newProperty') },
            { value: IGNORE, label: t('importing.columns.ignore') },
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
  nested: { paddingLeft: 6 },
  name: { flex: 1, minWidth: 0 },
  label: { flexShrink: 1 },
  destination: { width: '52%' },
  type: { minWidth: 112 },
});
