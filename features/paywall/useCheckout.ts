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
  bought?: PaidTier;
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
  if (typeof delivery !== 'string') return { bought: order === 'restore' ? result.tier : order };
  return { setback: delivery === 'purchasePending' ? 'pending' : delivery };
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

  const newCap = data?.bought ? OBJECT_CAPS[data.bought] : cap > capAtFirst ? cap : undefined;
  useFocusEffect(
    useCallback(() => {
      if (newCap === undefined || hasLeft.current) return;
      hasLeft.current = true;
      // The stores hold a downgrade back until the period that was paid for is over.
      toast({ message: t(newCap < cap ? 'paywall.changesLater' : 'paywall.subscribed', { cap: newCap }) });
      goBack();
    }, [cap, newCap, t, toast]),
  );

  return {
    place: (billing, order) => void (isPending || mutate({ billing, order })),
    underWay: isPending ? variables.order : undefined,
    setback: isError ? 'failed' : data?.setback,
  };
}
