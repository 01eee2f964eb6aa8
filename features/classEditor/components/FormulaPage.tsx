import { useState, type ComponentProps, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useNotation } from '../../../hooks/useNotation';
import { objectsUnder, type PropertySettings } from '../../../services/classes';
import { createWorkbench } from '../../../services/formulas';
import { FormulaScreen } from '../../formulas';
import type { ClassForm } from '../classForm';
import { useDraftClasses } from '../useDraftClasses';

interface Props extends Omit<ComponentProps<typeof FormulaScreen>, 'workbench'> {
  control: Control<ClassForm>;
  classId: string;
  settings: PropertySettings;
}

/** The formula editor, on the objects as they were when it opened, so that a feed's runs do not disturb it. */
export function FormulaPage({ control, classId, settings, ...screen }: Props): ReactNode {
  const notation = useNotation();
  const { design, draft, saved, others } = useDraftClasses(control, classId);
  const [workbench] = useState(() => {
    // A row without a name is not in the design yet.
    const property = draft.properties.find(({ id }) => id === settings.id) ?? {
      ...settings,
      classId,
      name: '',
    };
    const properties = [...new Set([...draft.properties, property])];
    const objects = saved ? objectsUnder(design, saved, notation) : [];
    return createWorkbench(property, { ...draft, properties, objects }, others, Date.now());
  });
  return <FormulaScreen {...screen} workbench={workbench} />;
}
