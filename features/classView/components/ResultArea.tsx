import type { ViewSetting } from '@rowlark/core';
import type { ReactNode } from 'react';
import { Spinner } from '../../../components/ui';
import type { ClassData } from '../../../services/store/snapshot';
import type { ViewResult } from '../../../services/views';
import { ChartPanel } from '../../chart';
import type { ResultRoutes } from '../useClassRoutes';
import { EmptyResult } from './EmptyResult';
import { layoutOf } from '../layouts';
import { arrangementOf } from '../listModel';
import type { ChangeView } from '../useEditableView';
import type { CollapsingControls } from '../useCollapsingControls';
import { useScrolling } from '../useScrolling';
import type { Folds } from '../useFolds';
import { useObjectsById } from '../useObjectsById';
import { useRowActions } from '../useRowActions';
import type { Search } from '../useSearch';
import type { Selection } from '../useSelection';
import { useSteadyResult } from '../useSteadyResult';

interface Props {
  dataClass: ClassData;
  view: ViewSetting;
  changeView: ChangeView;
  result: ViewResult;
  search: Search;
  /** How many objects match the search outside what is shown. Undefined while they are being counted. */
  matchesOutside: number | undefined;
  folds: Folds;
  selection: Selection;
  routes: ResultRoutes;
  notices: ReactNode;
  collapsing: CollapsingControls;
  onOpenSettings(): void;
  onOpenFilters(): void;
}

/** The list, the chart, or the reason why there is neither. */
export function ResultArea(props: Props): ReactNode {
  const {
    dataClass,
    view,
    changeView,
    search,
    matchesOutside,
    folds,
    selection,
    routes,
    notices,
    collapsing,
    onOpenSettings,
  } = props;
  // By what is typed, not by the deferred text, whose late arrival would undo a scroll made meanwhile.
  const keywords = search.typed.trim();
  const listKey = `${arrangementOf(view)} ${keywords} ${search.scope}`;
  const { result, hold } = useSteadyResult(props.result, listKey);
  const actions = useRowActions(dataClass, result, routes, hold);
  const isBehind = result !== props.result || Boolean(result.unfinishedSearch);
  const latestObjects = useObjectsById(dataClass.objects, isBehind);
  const scrolling = useScrolling(`${listKey} ${result.total.count === 0}`, collapsing);
  if (result.total.count === 0 && (result.unfinishedSearch || matchesOutside === undefined))
    return <Spinner />;
  if (result.total.count === 0) {
    return (
      <EmptyResult
        hasObjects={dataClass.objects.length > 0}
        search={search}
        matchesOutside={matchesOutside ?? 0}
        routes={routes}
        onOpenFilters={props.onOpenFilters}
      >
        {notices}
      </EmptyResult>
    );
  }
  if (view.displayMode === 'chart') {
    return (
      <ChartPanel
        key={view.id}
        dataClass={dataClass}
        view={view}
        result={result}
        onOpenObject={routes.openObject}
        onOpenSettings={onOpenSettings}
      />
    );
  }
  const { Component: Layout } = layoutOf(view);
  return (
    <Layout
      dataClass={dataClass}
      view={view}
      changeView={changeView}
      result={result}
      latestOf={(object) => latestObjects.get(object.id) ?? object}
      folds={folds}
      selection={selection}
      actions={actions}
      scrolling={scrolling}
      notices={notices}
    />
  );
}
