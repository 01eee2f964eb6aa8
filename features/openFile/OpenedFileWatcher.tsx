import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { watchFiles } from './waitingFile';

/** Shows a file that was opened from another app, over whatever screen is there. */
export function OpenedFileWatcher(): null {
  const isInAccount = usePathname() !== '/sign-in';
  useEffect(
    () =>
      isInAccount
        ? watchFiles((file) => router.push({ pathname: '/open-file', params: { file } }))
        : undefined,
    [isInAccount],
  );
  return null;
}
