import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { READABLE_COLUMN } from '../../../components/layout';
import { Button, Notice } from '../../../components/ui';
import { useSnapshot } from '../../../context/account';
import { usePlanOffer } from '../../../context/paywall';
import { useDescribeObject } from '../../../hooks/useDescribeObject';
import type { ClassData } from '../../../services/store/snapshot';
import { shortened } from '../../../services/views';
import { NoticeButtons } from './NoticeButtons';
import { isTyped } from './cellKinds';
import { targetOf, type Entry } from './entries';
import type { Editing } from './useEditing';

interface Props {
  dataClass: ClassData;
  entry: Entry;
  moreCount: number;
  editing: Editing;
}

/** An entry whose save failed, or that was left with a problem. It stays until it is saved or discarded. */
export function UnsavedNotice({ dataClass, entry, moreCount, editing }: Props): ReactNode {
  const { t } = useTranslation();
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const offerPlans = usePlanOffer();
  const target = targetOf(dataClass, entry);
  const describeObject = useDescribeObject();
  const sentences = [
    entry.text &&
      (!target || isTyped(target.property)) &&
      t('table.unsaved.typed', { text: shortened(entry.text) }),
    target ? entry.failure : t('table.unsaved.gone'),
    moreCount > 0 && t('table.unsaved.more', { count: moreCount }),
  ];

  async function saveAfterPurchase(): Promise<void> {
    if (await offerPlans({ reason: 'lapsed' })) await editing.entries.submit(entry);
  }

  return (
    <View style={styles.frame}>
      <Notice
        kind="error"
        title={
          target
            ? t('table.unsaved.title', {
                property: target.property.name,
                title: describeObject(dataClass.properties, target.object).title,
              })
            : t('table.unsaved.titleWhenGone')
        }
        message={sentences.filter(Boolean).join(' ')}
      >
        <NoticeButtons>
          <Button
            look="danger"
            label={t('table.unsaved.discard')}
            onPress={() => editing.entries.discard(entry)}
          />
          {target && canWrite ? (
            <Button look="plain" label={t('table.unsaved.show')} onPress={() => editing.open(entry)} />
          ) : null}
          {target && !canWrite ? (
            <Button look="plain" label={t('common.save')} onPress={() => void saveAfterPurchase()} />
          ) : null}
        </NoticeButtons>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { ...READABLE_COLUMN, paddingVertical: 8 } });
