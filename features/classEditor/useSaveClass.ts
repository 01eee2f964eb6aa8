import { sumOf } from '@rowlark/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useSave } from '../../context/save';
import { useFormatter } from '../../hooks/useFormatter';
import { useNotation } from '../../hooks/useNotation';
import { lossesOf, planClassEdit, planNewClass, type ClassDesign, type Loss } from '../../services/classes';
import type { ClassData } from '../../services/store/snapshot';
import { describeLoss } from './lossTexts';

type SaveClass = (opened: ClassDesign, design: ClassDesign) => Promise<boolean>;

/** Stores a design as the class `newId`, or how it differs from `opened` over `current`. Resolves with whether it did. */
export function useSaveClass(current: ClassData | undefined, newId: string): SaveClass {
  const save = useSave();
  const notation = useNotation();
  const formatter = useFormatter();
  const { confirm, toast } = useFeedback();
  const { t } = useTranslation();

  async function create(design: ClassDesign): Promise<boolean> {
    const { classId, change } = planNewClass(design, newId);
    if (!(await save(change))) return false;
    toast({
      message: t('classEditor.created', { name: design.name }),
      action: { label: t('classEditor.open'), onPress: () => router.navigate(`/class/${classId}`) },
      isBrief: true,
    });
    return true;
  }

  function confirmLosses(losses: Loss[]): Promise<boolean> {
    return confirm({
      title: t('classEditor.losses.title', {
        count: sumOf(losses, ({ values }) => values.length),
      }),
      message: losses.map((loss) => describeLoss(loss, formatter, t)).join('\n\n'),
      confirmLabel: t('classEditor.losses.confirm'),
    });
  }

  return async (opened, design) => {
    if (!current) return create(design);
    const change = planClassEdit(opened, design, current, notation);
    if (Object.values(change).every((edits) => edits.length === 0)) return true;
    const losses = lossesOf(change, current, notation);
    if (losses.length > 0 && !(await confirmLosses(losses))) return false;
    return Boolean(await save(change, { undoMessage: t('classEditor.saved', { name: design.name }) }));
  };
}
