import type { Feed } from '@rowlark/core';
import { useKeepAwake } from 'expo-keep-awake';
import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  changeToKeepMine,
  FeedPoller,
  feedsPolledHere,
  fetchReply,
  statusOf,
  systemFeedClock,
  type FeedStatus,
} from '../services/feeds';
import { deviceNotation } from '../services/platform/deviceNotation';
import { watchForeground } from '../services/platform/deviceStatus';
import { watchOnline } from '../services/platform/onlineStatus';
import { useOpenAccount, useSnapshot } from './account';
import { useFeedback } from './feedback';
import { useLocale } from './locale';
import { openPaywall } from './paywall';
import { useRequiredContext } from './requiredContext';
import { useSave } from './save';

const SCREEN_ON_KEY = 'feedsKeepScreenOn';

const PollerContext = createContext<FeedPoller | undefined>(undefined);

export function useFeedPoller(): FeedPoller {
  return useRequiredContext(PollerContext);
}

export function useFeedStatus(feed: Feed | undefined): FeedStatus {
  const poller = useFeedPoller();
  const { runs, isOnline } = useSyncExternalStore(poller.subscribe, poller.state);
  return statusOf(feed, runs, isOnline);
}

/** Whether this device's screen stays on while it polls a feed. */
export function useKeepsScreenOn(): [boolean, (isOn: boolean) => void] {
  const { store } = useOpenAccount();
  const { toast } = useFeedback();
  const { t } = useTranslation();
  return [
    useSnapshot(({ local }) => local.get(SCREEN_ON_KEY) === true),
    (isOn) =>
      void store.setLocal(SCREEN_ON_KEY, isOn).catch(() => toast({ message: t('common.saveFailed') })),
  ];
}

function WakeLock(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** A browser releases the lock when the page is hidden, so it is taken anew on each return. */
function ScreenKeeper(): ReactNode {
  const poller = useFeedPoller();
  const { runs, isForeground } = useSyncExternalStore(poller.subscribe, poller.state);
  const isPolling = useSnapshot((snapshot) => feedsPolledHere(snapshot, runs).length > 0);
  const [keepsScreenOn] = useKeepsScreenOn();
  return keepsScreenOn && isPolling && isForeground ? <WakeLock /> : null;
}

/** Says that "Replace all" has taken a person's objects, and offers to bring them back for good. */
function useReplacementReport(): (feed: Feed, objectIds: string[]) => void {
  const { store } = useOpenAccount();
  const { toast } = useFeedback();
  const save = useSave();
  const { t } = useTranslation();
  return (feed, objectIds) => {
    const { classes, feeds } = store.state.visible;
    toast({
      message: t('feed.replacing.done', { name: classes.get(feed.classId)?.name, count: objectIds.length }),
      action: {
        label: t('feed.replaceQuestion.keepMine'),
        onPress: () => void save(changeToKeepMine(feeds.get(feed.id) ?? feed, objectIds)),
      },
    });
  };
}

/** Polls on every screen, for as long as the account is open. */
export function FeedsProvider({ children }: PropsWithChildren): ReactNode {
  const { store } = useOpenAccount();
  const locale = useLocale();
  const { t } = useTranslation();
  const onReplaced = useReplacementReport();
  const [poller] = useState(
    () =>
      new FeedPoller({
        store,
        clock: systemFeedClock,
        fetchReply,
        notation: deviceNotation(locale),
        t,
        onHalt: openPaywall,
        onReplaced,
      }),
  );

  useEffect(() => {
    const stops = [
      watchOnline((isOnline) => poller.setDeviceStatus({ isOnline })),
      watchForeground((isForeground) => poller.setDeviceStatus({ isForeground })),
      poller.open(),
    ];
    return () => stops.forEach((stop) => stop());
  }, [poller]);

  return (
    <PollerContext value={poller}>
      {children}
      <ScreenKeeper />
    </PollerContext>
  );
}
