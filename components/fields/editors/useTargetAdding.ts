import { isCalculated, storedProperties, titlePropertyOf, type DataObject } from '@rowlark/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSave } from '../../../context/save';
import { defaultValues, needsValue } from '../../../services/entry';
import type { ClassData } from '../../../services/store/snapshot';
import type { EditorSetting } from '../props';
import { useDrafts } from '../useDrafts';
import type { Addition } from './SearchDialog';

interface TargetAdding {
  /** Nothing for a title that is there already, or that the title property cannot hold. */
  additionOf(typed: string): Addition | undefined;
  failure: string | undefined;
}

/** Adds the object that a link's picker does not find, with that title and its class's defaults. */
export function useTargetAdding(
  linked: ClassData | undefined,
  onAdded: (objectId: string, lacksRequired: boolean) => void,
  onPending: EditorSetting['onPending'],
): TargetAdding {
  const drafts = useDrafts();
  const save = useSave();
  const { t } = useTranslation();
  const [failure, showFailure] = useState<string>();

  async function add(dataClass: ClassData, titled: DataObject['values']): Promise<boolean> {
    showFailure(undefined);
    const values = { ...defaultValues(dataClass, Date.now()), ...titled };
    const result = await save({ objects: [{ classId: dataClass.id, values }] }, { showFailure });
    const objectId = result?.skipped === 0 ? result.objectIds[0] : undefined;
    const lacksRequired = storedProperties(dataClass.properties).some(
      (property) => needsValue(property) && (values[property.id] ?? null) === null,
    );
    if (objectId) onAdded(objectId, lacksRequired);
    return objectId !== undefined;
  }

  function additionOf(typed: string): Addition | undefined {
    const property = linked && titlePropertyOf(linked.properties);
    const title = (property && drafts.read(property, typed)) ?? null;
    if (!linked || !property || isCalculated(property) || title === null) return undefined;
    if (linked.objects.some(({ values }) => values[property.id] === title)) return undefined;
    return {
      label: t('fields.link.add', { typed, className: linked.name }),
      onPress() {
        const outcome = add(linked, { [property.id]: title });
        onPending?.(outcome);
      },
    };
  }

  return { additionOf, failure };
}
