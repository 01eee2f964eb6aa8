import { useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { useClass } from '../../context/account';
import type { ClassData } from '../../services/store/snapshot';
import { DeadEnd } from './DeadEnd';

/** Makes the screen for a route under /class/[id], which is handed its class or says that it is gone. */
export function withRouteClass(Content: ComponentType<{ dataClass: ClassData }>): ComponentType {
  return function ClassRoute() {
    const dataClass = useClass(useLocalSearchParams<{ id: string }>().id);
    const { t } = useTranslation();
    if (!dataClass)
      return <DeadEnd title={t('common.missingClass.title')} message={t('common.missingClass.message')} />;
    return <Content key={dataClass.id} dataClass={dataClass} />;
  };
}
