import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useClass } from '../../context/account';
import { useLastKnown } from '../../hooks/useLastKnown';
import type { ClassData } from '../../services/store/snapshot';
import { DeadEnd } from './DeadEnd';

/**
 * Makes the screen for a route under /class/[id], which is handed its class or says that it is gone. A form
 * that `keepsOpen` stays filled when a sync deletes the class.
 */
export function withRouteClass(
  Content: ComponentType<{ dataClass: ClassData }>,
  { keepsOpen = false } = {},
): ComponentType {
  return function ClassRoute() {
    const live = useClass(useLocalSearchParams<{ id: string }>().id);
    const dataClass = useLastKnown(keepsOpen ? live : undefined) ?? live;
    const { t } = useTranslation();
    if (!dataClass)
      return <DeadEnd title={t('common.missingClass.title')} message={t('common.missingClass.message')} />;
    return <Content key={dataClass.id} dataClass={dataClass} />;
  };
}
