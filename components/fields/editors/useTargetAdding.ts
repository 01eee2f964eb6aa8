import { isCalculated, storedProperties, titlePropertyOf, type Property, type Values } from '@rowlark/core';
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

interface Callbacks extends Pick<EditorSetting, 'onPending'> {
  onAdded(objectId: string): void;
  /** Lets the user fill in the required values that the new object lacks. Without it, no such object is added. */
  onIncomplete: ((objectId: string) => void) | undefined;
}

function startingValues(dataClass: ClassData, titled: Values): Values {
  return { ...defaultValues(dataClass, Date.now()), ...titled };
}

function firstMissing({ properties }: ClassData, values: Values): Property | undefined {
  return storedProperties(properties).find(
    (property) => needsValue(property) && (values[property.id] ?? null) === null,
  );
}

/** Adds the object that a link's picker does not find, with that title and its class's defaults. */
export function useTargetAdding(
  linked: ClassData | undefined,
  { onAdded, onIncomplete, onPending }: Callbacks,
): TargetAdding {
  const drafts = useDrafts();
  const save = useSave();
  const { t } = useTranslation();
  const [failure, showFailure] = useState<string>();

  async function add(dataClass: ClassData, titled: Values): Promise<boolean> {
    showFailure(undefined);
    const values = startingValues(dataClass, titled);
    const result = await save({ objects: [{ classId: dataClass.id, values }] }, { showFailure });
    const objectId = result?.skipped === 0 ? result.objectIds[0] : undefined;
    if (!objectId) return false;
    onAdded(objectId);
    if (firstMissing(dataClass, values)) onIncomplete?.(objectId);
    return true;
  }

  function additionOf(typed: string): Addition | undefined {
    const property = linked && titlePropertyOf(linked.properties);
    const title = (property && drafts.read(property, typed)) ?? null;
    if (!linked || !property || isCalculated(property) || title === null) return undefined;
    if (linked.objects.some(({ values }) => values[property.id] === title)) return undefined;
    const titled = { [property.id]: title };
    const missing = !onIncomplete && firstMissing(linked, startingValues(linked, titled));
    if (missing)
      return { label: t('fields.link.addThere', { className: linked.name, property: missing.name }) };
    return {
      label: t('fields.link.add', { typed, className: linked.name }),
      onPress() {
        const outcome = add(linked, titled);
        onPending?.(outcome);
      },
    };
  }

  return { additionOf, failure };
}
