import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { READABLE_COLUMN } from '../../../components/layout';
import { Button, Notice } from '../../../components/ui';
import type { ClassData } from '../../../services/store/snapshot';
import { shortened } from '../../../services/views';
import { Answers } from './Answers';
import { isTyped } from './cellKinds';
import { targetOf, type Entry } from './entries';
import type { Editing } from './useEditing';
import { useObjectTitle } from './useObjectTitle';

interface Props {
  dataClass: ClassData;
  entry: Entry;
  moreCount: number;
  editing: Editing;
}

/** An entry whose save failed, or that was left with a problem. It stays until it is saved or discarded. */
export function UnsavedNotice({ dataClass, entry, moreCount, editing }: Props): ReactNode {
  const { t } = useTranslation();
  const target = targetOf(dataClass, entry);
  const title = useObjectTitle(dataClass.properties, target?.object);
  const sentences = [
    entry.text &&
      (!target || isTyped(target.property)) &&
      t('table.unsaved.typed', { text: shortened(entry.text) }),
    target ? entry.failure : t('table.unsaved.gone'),
    moreCount > 0 && t('table.unsaved.more', { count: moreCount }),
  ];
  return (
    <View style={styles.frame}>
      <Notice
        kind="error"
        title={
          target
            ? t('table.unsaved.title', { property: target.property.name, title })
            : t('table.unsaved.titleWhenGone')
        }
        message={sentences.filter(Boolean).join(' ')}
      >
        <Answers>
          <Button
            look="danger"
            label={t('table.unsaved.discard')}
            onPress={() => editing.entries.discard(entry)}
          />
          {target ? (
            <Button look="plain" label={t('table.unsaved.show')} onPress={() => editing.open(entry)} />
          ) : null}
        </Answers>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { ...READABLE_COLUMN, paddingVertical: 8 } });
