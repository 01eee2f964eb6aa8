import { useLocales } from 'expo-localization';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSnapshotReader } from '../../context/account';
import { useSave } from '../../context/save';
import { useSoleMutation } from '../../context/soleMutation';
import { planTemplate, type TemplateName } from '../../services/templates';

interface TemplateStart {
  /** Saves the template's classes and opens the first, with Classes behind it. */
  start(template: TemplateName): void;
  isSaving: boolean;
  wasAsked: boolean;
}

export function useTemplateStart(): TemplateStart {
  const readSnapshot = useSnapshotReader();
  const save = useSave();
  const { t } = useTranslation();
  const [{ regionCode }] = useLocales();
  const { mutate, isPending, isIdle } = useSoleMutation({
    async mutationFn(template: TemplateName) {
      const takenNames = readSnapshot().classes.map(({ name }) => name);
      const { classId, change } = planTemplate(template, { t, regionCode, takenNames });
      if (!(await save(change))) return;
      router.dismissTo('/');
      router.push(`/class/${classId}`);
    },
  });
  return { start: mutate, isSaving: isPending, wasAsked: !isIdle };
}
