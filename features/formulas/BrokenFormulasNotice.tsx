import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components/ui';
import { useSnapshot } from '../../context/account';
import { mistakeText } from '../../services/formulas';
import type { ClassData } from '../../services/store/snapshot';

/** Says why calculated properties are blank, starting with one that the others may only depend on. */
export function BrokenFormulasNotice({ dataClass: { id, properties } }: { dataClass: ClassData }): ReactNode {
  const { t } = useTranslation();
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  const broken = properties.flatMap(({ name, calculation }) => {
    const mistake = calculation?.mistake();
    return mistake ? { name, mistake } : [];
  });
  const first = broken.find(({ mistake }) => mistake.code !== 'usesBroken') ?? broken[0];
  if (!first) return null;
  const names = broken.flatMap((one) => (one === first ? [] : one.name)).join(', ');
  const message = [mistakeText(first.mistake, t), names && t('formulas.alsoBroken', { names })]
    .join(' ')
    .trim();
  return (
    <Notice kind="warning" title={t('formulas.broken', { name: first.name })} message={message}>
      {canWrite ? (
        <Button look="plain" label={t('classes.edit')} onPress={() => router.navigate(`/class/${id}/edit`)} />
      ) : null}
    </Notice>
  );
}
