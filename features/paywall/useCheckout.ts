import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshot } from '../../context/account';
import { useFeedback } from '../../context/feedback';
import { useStoreOrder } from '../../context/subscription';
import { goBack } from '../../hooks/goBack';
import type { Billing } from '../../services/billing/billing';
import type { Order, Setback } from '../../services/billing/checkOut';
import { usableCap } from '../../services/billing/standing';

interface Checkout {
  place(billing: Billing, order: Order): void;
  underWay: Order | undefined;
  setback: Setback | undefined;
}

/** Buys or restores. The paywall closes when that succeeds, and also when more room arrives in any other way. */
export function useCheckout(): Checkout {
  const { toast } = useFeedback();
  const { t } = useTranslation();
  const cap = useSnapshot(usableCap);
  const [capAtFirst] = useState(cap);
  const hasLeft = useRef(false);
  const { mutate, data, variables, isPending, isError } = useStoreOrder();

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
    place: (billing, order) => mutate({ billing, order }),
    underWay: isPending ? variables.order : undefined,
    setback: isError ? 'failed' : data?.setback,
  };
}
