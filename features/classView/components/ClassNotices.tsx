import type { ReactNode } from 'react';
import { FailedMediaNotice } from '../../../components/media';
import { useSnapshot } from '../../../context/account';
import type { ClassData } from '../../../services/store/snapshot';
import { BrokenFormulasNotice } from '../../formulas';
import { LapseNotice } from '../../paywall';

export function ClassNotices({ dataClass }: { dataClass: ClassData }): ReactNode {
  const canWrite = useSnapshot((snapshot) => snapshot.canWrite);
  return (
    <>
      {canWrite ? null : <LapseNotice />}
      <BrokenFormulasNotice dataClass={dataClass} />
      <FailedMediaNotice dataClass={dataClass} />
    </>
  );
}
