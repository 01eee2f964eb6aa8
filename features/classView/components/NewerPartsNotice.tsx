import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { READABLE_COLUMN } from '../../../components/layout';
import { UpdateNotice } from '../../../components/UpdateNotice';
import { describeNewerParts } from '../../../services/i18n/describeRecords';
import type { ClassData } from '../../../services/store/snapshot';

/** It stays above the list and the chart alike, since it says how far their figures can be trusted. */
export function NewerPartsNotice({
  dataClass,
  viewIndex,
}: {
  dataClass: ClassData;
  viewIndex: number;
}): ReactNode {
  const message = describeNewerParts(dataClass, useTranslation().t, viewIndex);
  if (!message) return null;
  return (
    <View style={styles.frame}>
      <UpdateNotice message={message} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { ...READABLE_COLUMN, paddingTop: 12 } });
