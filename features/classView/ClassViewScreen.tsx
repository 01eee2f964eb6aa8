import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { READABLE_COLUMN, withRouteClass } from '../../components/layout';
import { useLastView } from '../../context/lastView';
import type { ClassData } from '../../services/store/snapshot';
import { ConflictNotice } from '../history';
import { NotSavedNotice } from '../notSaved';
import { ClassBrowser } from './ClassBrowser';
import { ClassHeader } from './components/ClassHeader';
import { ClassNotices } from './components/ClassNotices';
import { NewerPartsNotice } from './components/NewerPartsNotice';
import { Toolbar } from './components/Toolbar';
import { useClassRoutes } from './useClassRoutes';
import { useEditableView, useViewGuard } from './useEditableView';

function ClassView({ dataClass }: { dataClass: ClassData }): ReactNode {
  const [viewIndex, setViewIndex] = useLastView(dataClass.id);
  const [view, changeView] = useEditableView(dataClass, viewIndex);
  const checkChangeable = useViewGuard(dataClass, viewIndex);
  const routes = useClassRoutes(dataClass.id);
  return (
    <ClassBrowser
      dataClass={dataClass}
      view={view}
      changeView={changeView}
      onChooseView={setViewIndex}
      checkChangeable={checkChangeable}
      routes={routes}
      renderHeader={(matchCount, onSelect) => (
        <ClassHeader
          dataClass={dataClass}
          viewIndex={viewIndex}
          matchCount={matchCount}
          onEditClass={routes.editClass}
          onSelect={onSelect}
        />
      )}
      renderToolbar={(search, openSettings) => (
        <Toolbar
          routes={routes}
          onExport={() => routes.exportView(viewIndex, search)}
          onOpenSettings={openSettings}
        />
      )}
      banners={
        <>
          <NotSavedNotice classId={dataClass.id} style={styles.notice} />
          <ConflictNotice classId={dataClass.id} style={styles.notice} />
          <NewerPartsNotice dataClass={dataClass} viewIndex={viewIndex} />
        </>
      }
      notices={<ClassNotices dataClass={dataClass} />}
    />
  );
}

export const ClassViewScreen = withRouteClass(ClassView);

const styles = StyleSheet.create({ notice: { ...READABLE_COLUMN, paddingTop: 12 } });
