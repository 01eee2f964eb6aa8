import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { READABLE_COLUMN } from '../../../components/layout';
import { Button, Icon, IconButton, Text, Touchable } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import { useFeedback } from '../../../context/feedback';
import { themedStyles } from '../../../hooks/themedStyles';
import { useDescribeObject } from '../../../hooks/useDescribeObject';
import type { ClassData } from '../../../services/store/snapshot';
import { CORNERS, SIZES, TEXT_GROWTH } from '../../../theme';
import type { Scrolling } from '../useScrolling';
import { CellField } from './CellField';
import type { Cursor } from './cursor';
import { lockOf, type CellTarget } from './entries';
import { LockedCell } from './LockedCell';
import type { Editing } from './useEditing';

const ONE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: TEXT_GROWTH.bar } as const;

interface Props {
  dataClass: ClassData;
  cursor: Cursor;
  target: CellTarget;
  editing: Editing;
  /** Frees the header's room for the table. Given while the keyboard is open, even for the search field. */
  keepCollapsed: Scrolling['keepCollapsed'] | undefined;
}

/** The bar below the table in which the open cell is edited. */
export function CellEditor({ dataClass, cursor, target, editing, keepCollapsed }: Props): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const lock = lockOf(target, canWrite);
  const describeObject = useDescribeObject();
  const { title } = describeObject(dataClass.properties, target.object);
  const label = t('table.editor.label', { property: target.property.name, title });
  const { hideToast } = useFeedback();
  useEffect(hideToast, [hideToast]);
  // A field that makes way for another column's reports no blur.
  const [focusedColumn, setFocusedColumn] = useState<string>();
  const hasFocus = focusedColumn === cursor.propertyId;
  useEffect(() => (hasFocus ? keepCollapsed?.() : undefined), [hasFocus, keepCollapsed]);
  return (
    <View style={styles.bar}>
      <View style={styles.head}>
        <Touchable
          aria-label={t('table.editor.open', { title })}
          onPress={() => void editing.openObject()}
          style={styles.names}
        >
          <Text variant="small" tone="secondary" {...ONE_LINE}>
            {target.property.name}
          </Text>
          <View style={styles.object}>
            <Text variant="strong" tone="primary" {...ONE_LINE} style={styles.title}>
              {title}
            </Text>
            <Icon name="open-outline" size={16} tone="primary" />
          </View>
        </Touchable>
        {lock ? null : (
          <IconButton isBare icon="close" label={t('table.editor.cancel')} onPress={editing.cancel} />
        )}
        <IconButton icon="checkmark" label={t('table.editor.done')} onPress={editing.finish} />
        <Button label={t('table.editor.next')} onPress={editing.next} />
      </View>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.body} contentContainerStyle={styles.field}>
        {lock ? (
          <LockedCell target={target} lock={lock} />
        ) : (
          <CellField
            cursor={cursor}
            target={target}
            label={label}
            objects={dataClass.objects}
            entries={editing.entries}
            onNext={editing.next}
            onFocusChange={(isFocused) => setFocusedColumn(isFocused ? cursor.propertyId : undefined)}
          />
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexShrink: 1, borderTopWidth: 1, borderTopColor: palette.outline, backgroundColor: palette.card },
  head: { ...READABLE_COLUMN, flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 6 },
  names: { flex: 1, minHeight: SIZES.target, justifyContent: 'center', borderRadius: CORNERS.input },
  object: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  title: { flexShrink: 1 },
  body: { flexGrow: 0 },
  field: { ...READABLE_COLUMN, paddingTop: 2, paddingBottom: 10, gap: 6 },
}));
