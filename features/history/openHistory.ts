import { router } from 'expo-router';
import type { HistoryScope } from '../../services/history/historyTables';

/** An object's History takes the place of its form, which would otherwise show the values from before an Undo. */
export function openHistory(scope: HistoryScope): void {
  const href = { pathname: '/history', params: { ...scope } };
  if (scope.objectId) router.replace(href);
  else router.navigate(href);
}
