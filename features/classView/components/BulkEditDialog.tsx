import { isMediaKind, LIMITS, rulesOf, storedProperties, type Property, type Value } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDrafts, ValueField } from '../../../components/fields';
import { Button, Dialog, Notice, Select, Text } from '../../../components/ui';
import type { ShowFailure } from '../../../context/save';
import type { ClassData } from '../../../services/store/snapshot';
import { kindLabel } from '../../../services/views';

interface Props {
  dataClass: ClassData;
  count: number;
  isBusy: boolean;
  onApply(property: Property, value: Value, showFailure: ShowFailure): void;
  onDismiss(): void;
}

interface Form {
  propertyId?: string;
  draft: string;
  /** Why the draft cannot be read. */
  error?: string;
  /** Why it was not saved. */
  failure?: string;
  asksToClear?: boolean;
}

export function BulkEditDialog({ dataClass, count, isBusy, onApply, onDismiss }: Props): ReactNode {
  const properties = storedProperties(dataClass.properties);
  const drafts = useDrafts();
  const { t } = useTranslation();
  const [form, setForm] = useState<Form>({ draft: '' });
  const { propertyId, draft, error, failure } = form;
  const property = properties.find(({ id }) => id === propertyId);
  const settable = property && !isMediaKind(property.type) ? property : undefined;
  const value = settable ? drafts.read(settable, draft) : null;
  const changeDraft = (text: string): void => setForm({ propertyId, draft: text });

  function apply(to: Value): void {
    const showFailure: ShowFailure = (message) =>
      setForm((latest) => ({ ...latest, asksToClear: false, failure: message }));
    if (property) onApply(property, to, showFailure);
  }

  function set(): void {
    if (value === undefined) setForm({ ...form, error: settable && drafts.errorOf(settable, draft) });
    else if (value === null) setForm({ ...form, error: t('classView.bulkEdit.needsValue') });
    else apply(value);
  }

  // In this dialog's place, since iOS shows no second one over it.
  if (form.asksToClear && property) {
    return (
      <Dialog
        title={t('classView.bulkEdit.clearTitle', { count, property: property.name })}
        onDismiss={() => setForm({ propertyId, draft })}
        actions={
          <Button
            look="danger"
            label={t('classView.bulkEdit.clear')}
            isBusy={isBusy}
            onPress={() => apply(null)}
          />
        }
      >
        <Text tone="secondary">{t('classView.bulkEdit.clearMessage', LIMITS)}</Text>
      </Dialog>
    );
  }

  return (
    <Dialog
      title={t('classView.bulkEdit.title', { count })}
      onDismiss={onDismiss}
      actions={
        <>
          <Button
            look="danger"
            label={t('classView.bulkEdit.clear')}
            disabled={!property || count === 0}
            onPress={() => setForm({ ...form, asksToClear: true })}
          />
          <Button
            look="plain"
            label={t('classView.bulkEdit.set')}
            disabled={!settable || count === 0}
            isBusy={isBusy}
            onPress={set}
          />
        </>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <Select
          label={t('classView.bulkEdit.property')}
          placeholder={t('classView.bulkEdit.choose')}
          choices={properties.map((choice) => ({
            value: choice.id,
            label: choice.name,
            note: kindLabel(choice, t),
          }))}
          value={propertyId}
          onChange={(chosen) => setForm({ propertyId: chosen, draft: '' })}
        />
        {settable ? (
          <ValueField
            property={settable}
            objects={dataClass.objects}
            label={t('classView.bulkEdit.value')}
            hint={rulesOf(settable).partsOf && t('classView.bulkEdit.replacesTags')}
            error={error}
            value={draft}
            onChange={changeDraft}
          />
        ) : null}
        {property && !settable ? (
          <Text variant="caption" tone="muted">
            {t('classView.bulkEdit.mediaClears')}
          </Text>
        ) : null}
      </ScrollView>
      {failure ? <Notice kind="error" message={failure} /> : null}
    </Dialog>
  );
}

const styles = StyleSheet.create({ fields: { gap: 12 } });
