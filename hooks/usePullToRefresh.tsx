import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useOpenAccount } from '../context/account';
import { usePalette } from '../context/appearance';

/** A list's `refreshControl`, which syncs. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { sync } = useOpenAccount();
  const { primary, card } = usePalette();
  const [isRefreshing, setRefreshing] = useState(false);

  function refresh(): void {
    setRefreshing(true);
    void sync.syncNow().finally(() => setRefreshing(false));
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
