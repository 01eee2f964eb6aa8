import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { READABLE_COLUMN, Screen, withRouteClass } from '../../components/layout';
import { useLastView } from '../../context/lastView';
import type { ClassData } from '../../services/store/snapshot';
import { LiveMark } from '../feed';
import { ConflictNotice } from '../history';
import { ViewSettingsSheet } from '../viewSettings';
import { ClassHeader } from './components/ClassHeader';
import { ElsewhereLine } from './components/ElsewhereLine';
import { FilterChips } from './components/FilterChips';
import { GivingWayFrame } from './components/GivingWayFrame';
import { HeaderControls } from './components/HeaderControls';
import { LayoutButton } from './components/LayoutButton';
import { NewerPartsNotice } from './components/NewerPartsNotice';
import { ResultArea } from './components/ResultArea';
import { SearchProgress } from './components/SearchProgress';
import { SelectionBar } from './components/SelectionBar';
import { SelectionSummary } from './components/SelectionSummary';
import { Toolbar } from './components/Toolbar';
import { ViewTabs } from './components/ViewTabs';
import { useClassRoutes } from './useClassRoutes';
import { useEditableView, useViewGuard } from './useEditableView';
import { useGivingWay } from './useGivingWay';
import { useSearch } from './useSearch';
import { useSelection } from './useSelection';
import { useViewResult } from './useViewResult';

function ClassView({ dataClass }: { dataClass: ClassData }): ReactNode {
  const [viewIndex, setViewIndex] = useLastView(dataClass.id);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const search = useSearch();
  const [view, changeView] = useEditableView(dataClass, viewIndex);
  const checkChangeable = useViewGuard(dataClass, viewIndex);
  const { result, searchProgress } = useViewResult({
    ...dataClass,
    view,
    search: search.text,
    searchesAllProperties: search.coversAllProperties,
  });
  const selection = useSelection(result.total.members);
  const routes = useClassRoutes(dataClass.id);
  const givingWay = useGivingWay(selection.isActive || search.typed !== '');
  const hasObjects = dataClass.objects.length > 0;
  const canSelect = hasObjects && view.displayMode === 'list' && selection.isAllowed && !selection.isActive;

  function openSettings(): void {
    Keyboard.dismiss();
    if (checkChangeable()) setSheetOpen(true);
  }

  const controls = (
    <>
      <HeaderControls
        search={search}
        searchTools={
          <>
            <LayoutButton view={view} onChange={changeView} />
          </>
        }
      >
        {selection.isActive ? (
          <SelectionSummary selection={selection} total={result.total} />
        ) : (
          <ViewTabs view={view} savedViews={dataClass.views} onChoose={setViewIndex} onChange={changeView} />
        )}
      </HeaderControls>
      <FilterChips
        view={view}
        conditions={result.conditions}
        onChangeView={changeView}
        onOpenSettings={openSettings}
      >
        <LiveMark feed={dataClass.feed} />
      </FilterChips>
    </>
  );

  return (
    <Screen
      scrolls={false}
      header={
        <ClassHeader
          dataClass={dataClass}
          matchCount={result.total.count}
          onEditClass={routes.editClass}
          onSelect={canSelect ? () => selection.toggle([]) : undefined}
        />
      }
      footer={selection.isActive ? <SelectionBar dataClass={dataClass} selection={selection} /> : null}
    >
      <GivingWayFrame givingWay={givingWay} controls={controls}>
        {searchProgress === undefined ? null : <SearchProgress fraction={searchProgress} />}
        <ConflictNotice classId={dataClass.id} style={styles.notice} />
        <NewerPartsNotice dataClass={dataClass} viewIndex={viewIndex} />
        <ElsewhereLine
          count={result.matchesElsewhere}
          isShown={search.coversAllProperties}
          onChange={search.setCoversAllProperties}
        />
        <ResultArea
          dataClass={dataClass}
          view={view}
          changeView={changeView}
          result={result}
          search={search}
          selection={selection}
          routes={routes}
          givingWay={givingWay}
          onOpenSettings={openSettings}
        />
      </GivingWayFrame>
      {selection.isActive ? null : (
        <Toolbar
          routes={routes}
          onExport={() => routes.exportView(viewIndex, search.text, search.coversAllProperties)}
          onOpenSettings={openSettings}
        />
      )}
      {isSheetOpen ? (
        <ViewSettingsSheet
          dataClass={dataClass}
          view={view}
          result={result}
          onChange={changeView}
          onClose={() => setSheetOpen(false)}
        />
      ) : null}
    </Screen>
  );
}

export const ClassViewScreen = withRouteClass(ClassView);

const styles = StyleSheet.create({ notice: { ...READABLE_COLUMN, paddingTop: 12 } });
