import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/ui';
import { useSnapshot, useSyncState } from '../../context/account';
import type { Tone } from '../../theme';

const LOOKS = {
  saved: { icon: 'cloud-done-outline', tone: 'success' },
  waiting: { icon: 'cloud-upload-outline', tone: 'primary' },
  awaitingPlan: { icon: 'cloud-offline-outline', tone: 'warning' },
  offline: { icon: 'cloud-offline-outline', tone: 'secondary' },
  unreachable: { icon: 'cloud-offline-outline', tone: 'secondary' },
  attention: { icon: 'alert-circle-outline', tone: 'error' },
  conflicts: { icon: 'git-compare-outline', tone: 'warning' },
  outdated: { icon: 'arrow-up-circle-outline', tone: 'warning' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type StatusKind = keyof typeof LOOKS;

interface SyncStatus {
  kind: StatusKind;
  icon: IconName;
  tone: Tone;
  title: string;
  /** The changes that need no one's attention, and go out by themselves. */
  waiting: number;
  /** The number that goes with the icon. */
  count: number;
}

export function useSyncStatus(): SyncStatus {
  const { isOnline, isServerReachable, needsUpdate, stuckItem } = useSyncState();
  const unsent = useSnapshot((snapshot) => snapshot.unsent);
  const conflicts = useSnapshot((snapshot) => snapshot.conflicts);
  const awaitingPlan = useSnapshot((snapshot) => snapshot.awaitingPlan);
  const waiting = useSnapshot((snapshot) => snapshot.waiting) + awaitingPlan;
  const hasRefusals = useSnapshot(({ held, refusedFiles }) => held + refusedFiles > 0);
  const { t } = useTranslation();

  function kindOf(): StatusKind {
    if (needsUpdate) return 'outdated';
    if (hasRefusals || stuckItem) return 'attention';
    if (conflicts.length > 0) return 'conflicts';
    if (awaitingPlan > 0) return 'awaitingPlan';
    if (!isOnline) return 'offline';
    if (!isServerReachable) return 'unreachable';
    return unsent > 0 ? 'waiting' : 'saved';
  }

  const kind = kindOf();
  const holdsChanges = (kind === 'offline' || kind === 'unreachable') && waiting > 0;
  const title = t(holdsChanges ? 'syncStatus.offlineWaiting' : `syncStatus.titles.${kind}`, {
    waiting,
    count: conflicts.length,
  });
  return { kind, title, waiting, count: kind === 'conflicts' ? conflicts.length : waiting, ...LOOKS[kind] };
}
