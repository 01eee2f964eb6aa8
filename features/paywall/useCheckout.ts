import { OBJECT_CAPS, type PaidTier } from '@rowlark/core';
import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenAccount, useSnapshot } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { goBack } from '../../hooks/goBack';
import type { Billing } from '../../services/billing/billing';
import { deliverReceipt, type Delivery } from '../../services/billing/receipts';
import type { OpenAccount } from '../../services/session/openAccount';

type Order = PaidTier | 'restore';

export type Setback =
  Exclude<Extract<Delivery, string>, 'purchasePending'> | 'failed' | 'pending' | 'nothingToRestore';

interface Ending {
  /** The stores may hold a change of plan back until the period that was paid for is over. */
  news?: { key: 'subscribed' | 'changesLater'; cap: number };
  setback?: Setback;
}

interface Checkout {
  place(billing: Billing, order: Order): void;
  underWay: Order | undefined;
  setback: Setback | undefined;
}

async function checkOut(account: OpenAccount, billing: Billing, order: Order): Promise<Ending> {
  const { profile } = account.store.snapshot();
  const result = await (order === 'restore' ? billing.restore() : billing.purchase(order, profile.id));
  if (result.outcome !== 'purchased')
    return result.outcome === 'cancelled' ? {} : { setback: result.outcome };
  const delivery = await deliverReceipt(account, { store: billing.store, receipt: result.receipt });
  if (typeof delivery === 'string') return { setback: delivery === 'purchasePending' ? 'pending' : delivery };
  const tier = order === 'restore' ? delivery.tier : order;
  return { news: { key: tier === delivery.tier ? 'subscribed' : 'changesLater', cap: OBJECT_CAPS[tier] } };
}

/** Buys or restores. The paywall closes when that succeeds, and also when more room arrives in any other way. */
export function useCheckout(): Checkout {
  const account = useOpenAccount();
  const { toast } = useFeedback();
  const { t } = useTranslation();
  const cap = useSnapshot((snapshot) => (snapshot.canWrite ? snapshot.cap : 0));
  const [capAtFirst] = useState(cap);
  const hasLeft = useRef(false);
  const { mutate, data, variables, isPending, isError } = useMutation({
    mutationFn: ({ billing, order }: { billing: Billing; order: Order }) => checkOut(account, billing, order),
  });

  const news = data?.news;
  useFocusEffect(
    useCallback(() => {
      if (hasLeft.current || !(news || cap > capAtFirst)) return;
      hasLeft.current = true;
      toast({ message: t(`paywall.${news?.key ?? 'subscribed'}`, { cap: news?.cap ?? cap }) });
      goBack();
    }, [cap, capAtFirst, news, t, toast]),
  );

  return {
    place: (billing, order) => void (isPending || mutate({ billing, order })),
    underWay: isPending ? variables.order : undefined,
    setback: isError ? 'failed' : data?.setback,
  };
}
