import { useCallback, useEffect, useRef, useState } from 'react';

interface Picks {
  /** Takes a pick as it starts. It resolves with false if its file is refused. */
  track(pick: Promise<boolean>): void;
  isUnderWay: boolean;
  isWaitedFor: boolean;
  /** Resolves once every pick has ended: with false if a file was refused, or the form was left meanwhile. */
  finish(): Promise<boolean>;
}

/** The pictures and movies that are still on their way into a form. A long movie can take a minute. */
export function usePicks(): Picks {
  const [underWay, setUnderWay] = useState<readonly Promise<boolean>[]>([]);
  const [isWaitedFor, setWaitedFor] = useState(false);
  const isOpen = useRef(true);

  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  const track = useCallback((pick: Promise<boolean>) => {
    setUnderWay((picks) => [...picks, pick]);
    void pick.then(() => setUnderWay((picks) => picks.filter((other) => other !== pick)));
  }, []);

  async function finish(): Promise<boolean> {
    setWaitedFor(underWay.length > 0);
    const outcomes = await Promise.all(underWay);
    setWaitedFor(false);
    return isOpen.current && outcomes.every(Boolean);
  }

  return { track, isUnderWay: underWay.length > 0, isWaitedFor, finish };
}
