import { MINUTE_MS } from '@rowlark/core';
import { useEffect, useState } from 'react';

/** The time, renewed each minute for as long as it is wanted. */
export function useCurrentMinute(isWanted = true): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!isWanted) return undefined;
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, [isWanted]);
  return now;
}
