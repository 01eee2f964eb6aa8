import type { ViewSetting } from '@rowlark/core';
import type { ReactNode } from 'react';
import { Spinner } from '../../../components/ui';
import type { ClassData } from '../../../services/store/snapshot';
import type { ViewResult } from '../../../services/views';
import { ChartPanel } from '../../chart';
import type { ClassRoutes } from '../useClassRoutes';
import { ClassNotices } from './ClassNotices';
import { EmptyResult } from './EmptyResult';
import { ObjectList } from './ObjectList';
import { useFolds } from '../useFolds';
import { useRowActions } from '../useRowActions';
import type { Search } from '../useSearch';
import type { Selection } from '../useSelection';
import { useSteadyResult } from '../useSteadyResult';

interface Props {
  dataClass: ClassData;
  view: ViewSetting;
  result: ViewResult;
  search: Search;
  selection: Selection;
  routes: ClassRoutes;
  onOpenSettings(): void;
}

/** The list, the chart, or the reason why there is neither. */
export function ResultArea(props: Props): ReactNode {
  const { dataClass, view, search, selection, routes, onOpenSettings } = props;
  // The matches follow later, and must not take back a fold or a scroll that came first.
  const keywords = search.typed.trim();
  const folds = useFolds(view, keywords);
  const { result, hold } = useSteadyResult(props.result, `${view.id} ${view.displayMode} ${keywords}`);
  const actions = useRowActions(dataClass, result.groups, routes.openObject, hold);
  const notices = <ClassNotices dataClass={dataClass} />;
  if (result.total.count === 0 && result.unfinishedSearch) return <Spinner />;
  if (result.total.count === 0) {
    return (
      <EmptyResult
        hasObjects={dataClass.objects.length > 0}
        search={search.text}
        routes={routes}
        onClearSearch={() => search.change('')}
        onOpenSettings={onOpenSettings}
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
        onOpenSettings={onOpenSettings}
      />
    );
  }
  return (
    <ObjectList
      view={view}
      result={result}
      newerObjects={result === props.result ? undefined : dataClass.objects}
      search={keywords}
      folds={folds}
      selection={selection}
      actions={actions}
    >
      {notices}
    </ObjectList>
  );
}
