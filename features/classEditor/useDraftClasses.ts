import type { FormulaClass } from '@rowlark/core';
import { useMemo } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../context/account';
import { formulaClassOf, type ClassDesign } from '../../services/classes';
import type { ClassData } from '../../services/store/snapshot';
import { designOf, type ClassForm } from './classForm';

interface DraftClasses {
  design: ClassDesign;
  draft: FormulaClass;
  /** Undefined for a new class. */
  saved: ClassData | undefined;
  others: ClassData[];
}

/** The account's classes as formulas would find them after Save. */
export function useDraftClasses(control: Control<ClassForm>, classId: string): DraftClasses {
  const { t } = useTranslation();
  const design = useWatch({ control, compute: designOf });
  const classes = useSnapshot((snapshot) => snapshot.classes);
  const deletedClasses = useSnapshot((snapshot) => snapshot.deletedClasses);
  return useMemo(() => {
    const all = classes.concat(deletedClasses);
    const saved = all.find(({ id }) => id === classId);
    const draft = {
      ...formulaClassOf(classId, { ...design, name: design.name || t('classes.newClass') }),
      deletedProperties: saved?.properties.concat(saved.deletedProperties ?? []),
    };
    return { design, draft, saved, others: all.filter((other) => other !== saved) };
  }, [classId, classes, deletedClasses, design, t]);
}
