import type { StoreName } from '@rowlark/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Icon, ListRow } from '../../../components/ui';
import { useBillingStore } from '../../../context/subscription';

const MANAGEMENT_URLS: Record<StoreName, string> = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

/** Leads to the store that bills the account, if one does. */
export function ManageSubscriptionRow(): ReactNode {
  const store = useBillingStore();
  const { t } = useTranslation();
  if (!store || store === 'other') return null;
  return (
    <ListRow
      icon="card-outline"
      title={t('settings.plan.manage')}
      note={t('settings.plan.manageNote', { store: t(`paywall.stores.${store}`) })}
      trailing={<Icon name="open-outline" size={18} tone="muted" />}
      onPress={() => void Linking.openURL(MANAGEMENT_URLS[store])}
    />
  );
}
