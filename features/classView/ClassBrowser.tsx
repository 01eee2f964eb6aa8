import type { ViewSetting } from '@rowlark/core';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Screen } from '../../components/layout';
import type { ClassData } from '../../services/store/snapshot';
import type { FilterPlace } from '../../services/views';
import { LiveMark } from '../feed';
import { FilterButton, FilterChips, FiltersSheet } from '../filters';
import { ViewSettingsSheet } from '../viewSettings';
import { CollapsingFrame } from './components/CollapsingFrame';
import { HeaderControls } from './components/HeaderControls';
import { LayoutButton } from './components/LayoutButton';
import { ResultArea } from './components/ResultArea';
import { SearchProgress } from './components/SearchProgress';
import { SearchScopeLines } from './components/SearchScopeLines';
import { SelectionBar } from './components/SelectionBar';
import { SelectionSummary } from './components/SelectionSummary';
import { ViewTabs } from './components/ViewTabs';
import { countFolded } from './listModel';
import type { ResultRoutes } from './useClassRoutes';
import type { ChangeView } from './useEditableView';
import { useFolds } from './useFolds';
import { useCollapsingControls } from './useCollapsingControls';
import { useSearch, type Search } from './useSearch';
import { useSearchResult } from './useSearchResult';
import { useSelection } from './useSelection';

type OpenSheet = { kind: 'settings'; startsWithOrder?: boolean } | { kind: 'filters'; place?: FilterPlace };

interface Props {
  dataClass: ClassData;
  view: ViewSetting;
  changeView: ChangeView;
  onChooseView(index: number): void;
  /** Tells the user if the view cannot be changed. */
  checkChangeable?(): boolean;
  routes: ResultRoutes;
  /** `onSelect` is undefined while no selection can be started. */
  renderHeader(matchCount: number, onSelect: (() => void) | undefined): ReactNode;
  renderToolbar(search: Search, openSettings: () => void): ReactNode;
  /** They stay above the result. */
  banners?: ReactNode;
  /** They scroll with a list. */
  notices?: ReactNode;
}

/** A class in one of its views, with search, filters and settings. The class need not be a stored one. */
export function ClassBrowser(props: Props): ReactNode {
  const { dataClass, view, changeView, onChooseView, checkChangeable, routes } = props;
  const [sheet, setSheet] = useState<OpenSheet>();
  const search = useSearch();
  const { filtered, shown, filteredOut, searchProgress } = useSearchResult(dataClass, view, search);
  // By what is typed, not by the deferred text, whose late arrival would undo a fold made meanwhile.
  const folds = useFolds(view, search.typed.trim());
  const selection = useSelection(shown.total.members, dataClass.objects, !routes.refuseChange);
  const collapsing = useCollapsingControls(selection.isActive || search.typed !== '');
  const hasObjects = dataClass.objects.length > 0;
  const canSelect = hasObjects && view.displayMode === 'list' && selection.isAllowed && !selection.isActive;

  function openSheet(wanted: OpenSheet): void {
    Keyboard.dismiss();
    if (checkChangeable?.() ?? true) setSheet(wanted);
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
          <ViewTabs view={view} savedViews={dataClass.views} onChoose={onChooseView} onChange={changeView} />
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
      header={props.renderHeader(shown.total.count, canSelect ? () => selection.toggle([]) : undefined)}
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
      <CollapsingFrame collapsing={collapsing} controls={controls}>
        {searchProgress === undefined ? null : <SearchProgress fraction={searchProgress} />}
        {props.banners}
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
          notices={props.notices}
          collapsing={collapsing}
          onOpenSettings={openSettings}
          onOpenFilters={openFilters}
        />
      </CollapsingFrame>
      {selection.isActive ? null : props.renderToolbar(search, openSettings)}
      {sheet?.kind === 'settings' ? (
        <ViewSettingsSheet {...sheetProps} result={filtered} startsWithOrder={sheet.startsWithOrder} />
      ) : null}
      {sheet?.kind === 'filters' ? (
        <FiltersSheet {...sheetProps} matchCount={filtered.total.count} place={sheet.place} />
      ) : null}
    </Screen>
  );
}
