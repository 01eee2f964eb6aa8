import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/feedback';
import { useSave } from '../../context/save';
import { useFormatter } from '../../hooks/useFormatter';
import { planClassEdit, planNewClass, type ClassDesign } from '../../services/classes';
import type { ClassData } from '../../services/store/snapshot';
import { lossQuestion } from './lossTexts';
import { useSurroundings } from './useValuePlan';

type SaveClass = (opened: ClassDesign, design: ClassDesign) => Promise<boolean>;

/** Stores a design as the class `newId`, or how it differs from `opened` over `current`. Resolves with whether it did. */
export function useSaveClass(current: ClassData | undefined, newId: string): SaveClass {
  const save = useSave();
  const surroundings = useSurroundings();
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
      isForNextScreen: true,
    });
    return true;
  }

  return async (opened, design) => {
    if (!current) return create(design);
    const {
      change,
      losses,
      removedFilterCount: count,
    } = planClassEdit(opened, design, current, surroundings);
    if (Object.values(change).every((edits) => edits.length === 0)) return true;
    if (losses.length > 0 && !(await confirm(lossQuestion(losses, formatter, t)))) return false;
    const undoMessage = t(count > 0 ? 'classEditor.savedWithoutFilters' : 'classEditor.saved', {
      name: design.name,
      count,
    });
    return Boolean(await save(change, { undoMessage, closesScreen: true }));
  };
}
