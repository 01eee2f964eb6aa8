import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { READABLE_COLUMN } from '../../../components/layout';
import { UpdateNotice } from '../../../components/UpdateNotice';
import { useFeedback } from '../../../context/feedback';
import { describeNewerParts } from '../../../services/i18n/describeRecords';
import type { ClassData } from '../../../services/store/snapshot';

/** In a lower window the whole message would leave no room for the objects. */
const LEAST_HEIGHT_FOR_MESSAGE = 640;

/** It stays above the list and the chart alike, since it says how far their figures can be trusted. */
export function NewerPartsNotice({
  dataClass,
  viewIndex,
}: {
  dataClass: ClassData;
  viewIndex: number;
}): ReactNode {
  const { t } = useTranslation();
  const { ask } = useFeedback();
  const { height, fontScale } = useWindowDimensions();
  const message = describeNewerParts(dataClass, t, viewIndex);
  if (!message) return null;
  const hasRoom = height / fontScale >= LEAST_HEIGHT_FOR_MESSAGE;
  const explain = (): void =>
    void ask({ title: t('newer.title'), message, answers: [], cancelLabel: t('common.close') });
  return (
    <View style={styles.frame}>
      <UpdateNotice message={message} onOpen={hasRoom ? undefined : explain} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { ...READABLE_COLUMN, paddingTop: 12 } });
