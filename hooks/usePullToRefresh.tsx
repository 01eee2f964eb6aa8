import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '../context/appearance';
import { useSyncActions } from '../context/syncActions';

/** A list's `refreshControl`, which syncs. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { syncNow } = useSyncActions();
  const { primary, card } = usePalette();
  const [isRefreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void syncNow().finally(() => setRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={primary}
      colors={[primary]}
      progressBackgroundColor={card}
    />
  );
}
