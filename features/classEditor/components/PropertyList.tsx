import { LIMITS } from '@rowlark/core';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, SectionTitle, Text } from '../../../components/ui';
import { UpdateNotice } from '../../../components/UpdateNotice';
import { useFirstScreenful } from '../../../hooks/useFirstScreenful';
import { describeNewerProperties } from '../../../services/i18n/describeRecords';
import type { ClassData } from '../../../services/store/snapshot';
import type { ClassForm } from '../classForm';
import { useDragging } from '../useDragging';
import { usePropertyRows } from '../usePropertyRows';
import { PropertyRow } from './PropertyRow';
import { PropertyScreen } from './PropertyScreen';

interface Props {
  form: UseFormReturn<ClassForm>;
  classId: string;
  dataClass: ClassData | undefined;
}

export function PropertyList({ form, classId, dataClass }: Props): ReactNode {
  const { t } = useTranslation();
  const { order, addedId, openRow, title, actions } = usePropertyRows(form);
  const { dragging, dropEdgeOf } = useDragging(actions);
  const saved = new Map(dataClass?.properties.map((property) => [property.id, property]));
  return (
    <>
      <SectionTitle title={t('classEditor.properties')} note={t('classEditor.propertiesHint')} />
      {dataClass ? <UpdateNotice message={describeNewerProperties(dataClass, t)} /> : null}
      <View>
        {useFirstScreenful(order).map((id) => (
          <PropertyRow
            key={id}
            id={id}
            control={form.control}
            classId={classId}
            saved={saved.get(id)}
            title={title}
            unlistedNames={dataClass?.newer?.propertyNames}
            isAdded={id === addedId}
            actions={actions}
            dragging={dragging}
            dropEdge={dropEdgeOf(id)}
          />
        ))}
      </View>
      {order.length < LIMITS.propertiesPerClass ? (
        <Button look="tonal" icon="add" label={t('classEditor.addProperty')} onPress={actions.add} />
      ) : (
        <Text variant="caption" tone="muted">
          {t('common.refusals.tooManyProperties', LIMITS)}
        </Text>
      )}
      {openRow && order.includes(openRow.id) ? (
        <PropertyScreen
          {...openRow}
          classId={classId}
          control={form.control}
          saved={saved.get(openRow.id)}
          title={title}
          actions={actions}
        />
      ) : null}
    </>
  );
}
