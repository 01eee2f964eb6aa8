import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { READABLE_COLUMN, Screen, withRouteClass } from '../../components/layout';
import { useLastView } from '../../context/lastView';
import type { ClassData } from '../../services/store/snapshot';
import type { FilterPlace } from '../../services/views';
import { LiveMark } from '../feed';
import { FilterButton, FilterChips, FiltersSheet } from '../filters';
import { ConflictNotice } from '../history';
import { ViewSettingsSheet } from '../viewSettings';
import { ClassHeader } from './components/ClassHeader';
import { GivingWayFrame } from './components/GivingWayFrame';
import { HeaderControls } from './components/HeaderControls';
import { LayoutButton } from './components/LayoutButton';
import { NewerPartsNotice } from './components/NewerPartsNotice';
import { ResultArea } from './components/ResultArea';
import { SearchProgress } from './components/SearchProgress';
import { SearchScopeLines } from './components/SearchScopeLines';
import { SelectionBar } from './components/SelectionBar';
import { SelectionSummary } from './components/SelectionSummary';
import { Toolbar } from './components/Toolbar';
import { ViewTabs } from './components/ViewTabs';
import { countFolded } from './listModel';
import { useClassRoutes } from './useClassRoutes';
import { useEditableView, useViewGuard } from './useEditableView';
import { useFolds } from './useFolds';
import { useGivingWay } from './useGivingWay';
import { useSearch } from './useSearch';
import { useSearchResult } from './useSearchResult';
import { useSelection } from './useSelection';

type OpenSheet = { kind: 'settings'; startsWithOrder?: boolean } | { kind: 'filters'; place?: FilterPlace };

function ClassView({ dataClass }: { dataClass: ClassData }): ReactNode {
  const [viewIndex, setViewIndex] = useLastView(dataClass.id);
  const [sheet, setSheet] = useState<OpenSheet>();
  const search = useSearch();
  const [view, changeView] = useEditableView(dataClass, viewIndex);
  const checkChangeable = useViewGuard(dataClass, viewIndex);
  const { filtered, shown, filteredOut, searchProgress } = useSearchResult(dataClass, view, search);
  // The matches follow what is typed, and must not take back a fold that came first.
  const folds = useFolds(view, search.typed.trim());
  const selection = useSelection(shown.total.members, dataClass.objects);
  const routes = useClassRoutes(dataClass.id);
  const givingWay = useGivingWay(selection.isActive || search.typed !== '');
  const hasObjects = dataClass.objects.length > 0;
  const canSelect = hasObjects && view.displayMode === 'list' && selection.isAllowed && !selection.isActive;

  function openSheet(wanted: OpenSheet): void {
    Keyboard.dismiss();
    if (checkChangeable()) setSheet(wanted);
  }
  const openSettings = (): void => openSheet({ kind: 'settings' });
  const openFilters = (place?: FilterPlace): void => openSheet({ kind: 'filters', place });
  const sheetProps = { dataClass, view, onChange: changeView, onClose: () => setSheet(undefined) };

  const controls = (
    <>
      <HeaderControls
        search={search}
        searchTools={
          <>
            <FilterButton conditions={filtered.conditions} onPress={openFilters} />
            <LayoutButton view={view} onChange={changeView} />
          </>
        }
      >
        {selection.isActive ? (
          <SelectionSummary selection={selection} total={shown.total} />
        ) : (
          <ViewTabs view={view} savedViews={dataClass.views} onChoose={setViewIndex} onChange={changeView} />
        )}
      </HeaderControls>
      <FilterChips
        dataClass={dataClass}
        view={view}
        conditions={filtered.conditions}
        onChangeView={changeView}
        onEdit={openFilters}
        onEditOrder={() => openSheet({ kind: 'settings', startsWithOrder: true })}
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
          viewIndex={viewIndex}
          matchCount={shown.total.count}
          onEditClass={routes.editClass}
          onSelect={canSelect ? () => selection.toggle([]) : undefined}
        />
      }
      footer={
        selection.isActive ? (
          <SelectionBar
            dataClass={dataClass}
            selection={selection}
            folded={countFolded(shown.groups, folds.ids, selection.ids)}
          />
        ) : null
      }
    >
      <GivingWayFrame givingWay={givingWay} controls={controls}>
        {searchProgress === undefined ? null : <SearchProgress fraction={searchProgress} />}
        <ConflictNotice classId={dataClass.id} style={styles.notice} />
        <NewerPartsNotice dataClass={dataClass} viewIndex={viewIndex} />
        <SearchScopeLines
          search={search}
          elsewhere={filtered.matchesElsewhere}
          filteredOut={filteredOut ?? 0}
        />
        <ResultArea
          dataClass={dataClass}
          view={view}
          changeView={changeView}
          result={shown}
          search={search}
          matchesOutside={filteredOut === undefined ? undefined : filteredOut + filtered.matchesElsewhere}
          folds={folds}
          selection={selection}
          routes={routes}
          givingWay={givingWay}
          onOpenSettings={openSettings}
          onOpenFilters={openFilters}
        />
      </GivingWayFrame>
      {selection.isActive ? null : (
        <Toolbar
          routes={routes}
          onExport={() => routes.exportView(viewIndex, search)}
          onOpenSettings={openSettings}
        />
      )}
      {sheet?.kind === 'settings' ? (
        <ViewSettingsSheet {...sheetProps} result={filtered} startsWithOrder={sheet.startsWithOrder} />
      ) : null}
      {sheet?.kind === 'filters' ? (
        <FiltersSheet {...sheetProps} matchCount={filtered.total.count} place={sheet.place} />
      ) : null}
    </Screen>
  );
}

export const ClassViewScreen = withRouteClass(ClassView);

const styles = StyleSheet.create({ notice: { ...READABLE_COLUMN, paddingTop: 12 } });
