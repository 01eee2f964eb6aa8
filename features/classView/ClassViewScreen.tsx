import { useDeferredValue, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Screen, withRouteClass } from '../../components/layout';
import type { ClassData } from '../../services/store/snapshot';
import { ChartPanel } from '../chart';
import { LiveMark } from '../feed';
import { ViewSettingsSheet } from '../viewSettings';
import { ClassHeader } from './components/ClassHeader';
import { ClassNotices } from './components/ClassNotices';
import { ElsewhereLine } from './components/ElsewhereLine';
import { EmptyResult } from './components/EmptyResult';
import { FilterChips } from './components/FilterChips';
import { ObjectList } from './components/ObjectList';
import { SelectionBar } from './components/SelectionBar';
import { SelectionSummary } from './components/SelectionSummary';
import { Toolbar } from './components/Toolbar';
import { ViewTabs } from './components/ViewTabs';
import { useClassRoutes } from './useClassRoutes';
import { useEditableView } from './useEditableView';
import { useFolds } from './useFolds';
import { useSelection } from './useSelection';
import { useViewResult } from './useViewResult';

function ClassView({ dataClass }: { dataClass: ClassData }): ReactNode {
  const [viewIndex, setViewIndex] = useState(0);
  const [typedSearch, setTypedSearch] = useState('');
  const [searchesAllProperties, setSearchesAllProperties] = useState(false);
  const [isSheetOpen, setSheetOpen] = useState(false);
  // The field takes every keystroke at once, and the list follows as fast as it can.
  const search = useDeferredValue(typedSearch).trim();
  const [view, changeView] = useEditableView(dataClass, viewIndex);
  const result = useViewResult({ ...dataClass, view, search, searchesAllProperties });
  const selection = useSelection(result.total.members);
  const folds = useFolds(view, search);
  const routes = useClassRoutes(dataClass.id);
  const hasObjects = dataClass.objects.length > 0;
  const canSelect = hasObjects && view.displayMode === 'list' && selection.isAllowed && !selection.isActive;

  function changeSearch(text: string): void {
    setTypedSearch(text);
    if (text === '') setSearchesAllProperties(false);
  }

  function openSettings(): void {
    Keyboard.dismiss();
    setSheetOpen(true);
  }

  function renderResult(): ReactNode {
    const notices = <ClassNotices dataClass={dataClass} />;
    if (result.total.count === 0) {
      return (
        <EmptyResult
          hasObjects={hasObjects}
          search={search}
          routes={routes}
          onClearSearch={() => changeSearch('')}
          onOpenSettings={openSettings}
        >
          {notices}
        </EmptyResult>
      );
    }
    if (view.displayMode === 'chart') {
      return (
        <ChartPanel
          key={view.id}
          classId={dataClass.id}
          view={view}
          result={result}
          onOpenSettings={openSettings}
        />
      );
    }
    return (
      <ObjectList
        view={view}
        result={result}
        search={search}
        folds={folds}
        selection={selection}
        onOpen={routes.openObject}
      >
        {notices}
      </ObjectList>
    );
  }

  return (
    <Screen
      scrolls={false}
      header={
        <ClassHeader
          dataClass={dataClass}
          matchCount={result.total.count}
          search={typedSearch}
          onSearch={changeSearch}
          onEditClass={routes.editClass}
          onSelect={canSelect ? () => selection.toggle([]) : undefined}
        >
          {selection.isActive ? (
            <SelectionSummary selection={selection} total={result.total} />
          ) : (
            <ViewTabs
              view={view}
              savedViews={dataClass.views}
              onChoose={setViewIndex}
              onChange={changeView}
            />
          )}
        </ClassHeader>
      }
      footer={selection.isActive ? <SelectionBar dataClass={dataClass} selection={selection} /> : null}
    >
      <FilterChips
        view={view}
        conditions={result.conditions}
        onChangeView={changeView}
        onOpenSettings={openSettings}
      >
        <LiveMark feed={dataClass.feed} />
      </FilterChips>
      <ElsewhereLine
        count={result.matchesElsewhere}
        isShown={searchesAllProperties}
        onChange={setSearchesAllProperties}
      />
      {renderResult()}
      {selection.isActive ? null : (
        <Toolbar
          routes={routes}
          onExport={() => routes.exportView(viewIndex, search, searchesAllProperties)}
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
