import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/ui';
import { useActionMenu } from '../../../hooks/useActionMenu';
import type { PropertyRowActions } from '../usePropertyRows';

export function RowMenuButton({
  id,
  name,
  actions,
}: {
  id: string;
  name: string;
  actions: PropertyRowActions;
}): ReactNode {
  const showMenu = useActionMenu();
  const { t } = useTranslation();

  function open(): void {
    const index = actions.ids().indexOf(id);
    const last = actions.ids().length - 1;
    const moves = [
      { way: 'top', icon: 'arrow-up-circle-outline', to: 0, isOffered: index > 1 },
      { way: 'up', icon: 'arrow-up', to: index - 1, isOffered: index > 0 },
      { way: 'down', icon: 'arrow-down', to: index + 1, isOffered: index < last },
      { way: 'bottom', icon: 'arrow-down-circle-outline', to: last, isOffered: index < last - 1 },
    ] as const;
    showMenu(name, [
      {
        label: t('classEditor.propertySettings'),
        icon: 'options-outline',
        onPress: () => actions.open(id, { startsWithTiles: false }),
      },
      ...moves
        .filter(({ isOffered }) => isOffered)
        .map(({ way, icon, to }) => ({
          label: t(`classEditor.moves.${way}`),
          icon,
          onPress: () => actions.move(id, to),
        })),
      {
        label: t('common.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => actions.remove(id),
      },
    ]);
  }

  return (
    <IconButton
      isBare
      icon="ellipsis-vertical"
      label={t('classEditor.propertyActions', { name })}
      onPress={open}
    />
  );
}
