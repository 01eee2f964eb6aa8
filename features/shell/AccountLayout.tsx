import type { Session } from '@rowlark/core';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { Screen } from '../../components/layout';
import { NewReleaseNotice } from '../../components/NewReleaseNotice';
import { BlankSlate, Button, Spinner } from '../../components/ui';
import { AccountProvider, useSnapshot, useSyncState } from '../../context/account';
import { FeedsProvider } from '../../context/feeds';
import { useFormResuming } from '../../context/formDrafts';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useSyncActions } from '../../context/syncActions';
import { restartApp } from '../../services/platform/homeScreen';
import { signOutOnServer } from '../../services/session/signOuts';
import { NewerStoreError } from '../../services/store/migrations';
import { OpenedFileWatcher } from '../openFile';
import { SubscriptionWatcher } from '../paywall';
import { useRedirectToDestination } from './destination';
import { FeedbackHost } from './FeedbackHost';
import { useAccountOpening } from './useAccountOpening';

/** Shown once per device, so that an account with data never looks empty. */
function FirstPull({ session }: { session: Session }): ReactNode {
  const { syncNow } = useSyncActions();
  const { isServerReachable, needsUpdate } = useSyncState();
  const count = useSnapshot(({ pulledSoFar }) => pulledSoFar);
  const { end } = useSession();
  const services = useServices();
  const { t } = useTranslation();

  function leave(): void {
    void signOutOnServer(services, session.token);
    end(session.token, 'signedOut');
  }

  return (
    <Screen>
      {needsUpdate ? <NewReleaseNotice /> : null}
      {isServerReachable ? (
        <Spinner message={t('shell.firstPull.loading', { count })} />
      ) : (
        <BlankSlate
          icon={needsUpdate ? 'arrow-up-circle-outline' : 'cloud-offline-outline'}
          title={t(needsUpdate ? 'newer.title' : 'shell.firstPull.title')}
          message={t(needsUpdate ? 'newer.firstPull' : 'shell.firstPull.message')}
        >
          <Button look={needsUpdate ? 'tonal' : 'filled'} label={t('common.retry')} onPress={syncNow} />
          <Button look="plain" label={t('shell.firstPull.leave')} onPress={leave} />
        </BlankSlate>
      )}
    </Screen>
  );
}

function FormResumer(): null {
  useFormResuming();
  return null;
}

function AccountStack({ session }: { session: Session }): ReactNode {
  const hasPulled = useSnapshot((snapshot) => snapshot.hasPulled);
  const isRedirecting = useRedirectToDestination(hasPulled);
  if (!hasPulled) return <FirstPull session={session} />;
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      {/* Each of these may open a screen, which the redirect would cover. */}
      {isRedirecting ? null : (
        <>
          <SubscriptionWatcher />
          <FormResumer />
          <OpenedFileWatcher />
        </>
      )}
    </>
  );
}

function OpenedAccount({ session }: { session: Session }): ReactNode {
  const { account, error, progress } = useAccountOpening(session);
  const { t } = useTranslation();
  if (!account) {
    const message = t(
      error instanceof NewerStoreError ? 'shell.cannotOpen.newer' : 'shell.cannotOpen.message',
    );
    return (
      <Screen>
        {error ? (
          <BlankSlate icon="albums-outline" title={t('shell.cannotOpen.title')} message={message}>
            <Button label={t('shell.reload')} onPress={() => void restartApp()} />
          </BlankSlate>
        ) : (
          <Spinner
            message={
              progress === undefined ? undefined : t('shell.opening', { percent: Math.floor(progress * 100) })
            }
          />
        )}
      </Screen>
    );
  }
  return (
    <AccountProvider account={account}>
      <FeedbackHost>
        <FeedsProvider>
          <Portal.Host>
            <AccountStack session={session} />
          </Portal.Host>
        </FeedsProvider>
      </FeedbackHost>
    </AccountProvider>
  );
}

/** Each session gets a fresh tree, so that no state passes from one account to the next. */
export function AccountLayout(): ReactNode {
  const { session } = useSession();
  return session ? <OpenedAccount key={session.token} session={session} /> : null;
}

/** Keeps Classes behind a screen that was opened by its address. */
export const accountLayoutSettings = { anchor: 'index' };
