import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/ui';
import { useSnapshot, useSyncState } from '../../context/account';
import { listOwnFiles } from '../../services/media/ownFiles';
import type { Tone } from '../../theme';

const LOOKS = {
  saved: { icon: 'cloud-done-outline', tone: 'success' },
  waiting: { icon: 'cloud-upload-outline', tone: 'primary' },
  offline: { icon: 'cloud-offline-outline', tone: 'secondary' },
  unreachable: { icon: 'cloud-offline-outline', tone: 'secondary' },
  attention: { icon: 'alert-circle-outline', tone: 'error' },
  outdated: { icon: 'arrow-up-circle-outline', tone: 'warning' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type StatusKind = keyof typeof LOOKS;

interface SyncStatus {
  kind: StatusKind;
  icon: IconName;
  tone: Tone;
  title: string;
  waiting: number;
}

function useHasLasted(isTrue: boolean, milliseconds: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!isTrue) return undefined;
    const timer = setTimeout(() => setHasLasted(true), milliseconds);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [isTrue, milliseconds]);
  return isTrue && (hasLasted || milliseconds === 0);
}

/** Changes count as waiting only once they have waited for `quietMs`. */
export function useSyncStatus(quietMs = 0): SyncStatus {
  const { isOnline, isServerReachable, needsUpdate, stuckItem } = useSyncState();
  const waiting = useSnapshot((snapshot) => snapshot.waiting);
  const hasRefusals = useSnapshot(
    ({ notSaved, local }) =>
      notSaved.length > 0 || listOwnFiles(local).some(({ isSaved, failure }) => isSaved && failure),
  );
  const isSlow = useHasLasted(waiting > 0, quietMs);
  const { t } = useTranslation();

  function kindOf(): StatusKind {
    if (needsUpdate) return 'outdated';
    if (hasRefusals || stuckItem) return 'attention';
    if (!isOnline) return 'offline';
    if (!isServerReachable) return 'unreachable';
    return isSlow ? 'waiting' : 'saved';
  }

  const kind = kindOf();
  const holdsChanges = (kind === 'offline' || kind === 'unreachable') && waiting > 0;
  const title = t(holdsChanges ? 'syncStatus.offlineWaiting' : `syncStatus.titles.${kind}`, { waiting });
  return { kind, title, waiting, ...LOOKS[kind] };
}
