import type { ViewSetting } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui';
import { useActionMenu } from '../../../hooks/useActionMenu';
import { layoutOf, LAYOUTS } from '../layouts';
import type { ChangeView } from '../useEditableView';

/** Shows the list's layout, and offers the others. From a chart it leads back to the list. */
export function LayoutButton({ view, onChange }: { view: ViewSetting; onChange: ChangeView }): ReactNode {
  const { t } = useTranslation();
  const openMenu = useActionMenu();
  const current = layoutOf(view);
  const choices = LAYOUTS.map(({ name, icon }) => ({
    icon,
    label: t(`classView.layouts.${name}`),
    onPress: () => onChange({ layout: name, displayMode: 'list' }),
  }));
  return (
    <IconButton
      icon={current.icon}
      label={t('classView.layoutButton', { layout: t(`classView.layouts.${current.name}`) })}
      onPress={() => openMenu(t('classView.layout'), choices)}
    />
  );
}
