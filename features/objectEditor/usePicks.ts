import { useCallback, useEffect, useRef, useState } from 'react';

interface PickUnderWay {
  fieldId: string;
  outcome: Promise<boolean>;
}

interface Picks {
  /** Takes a pick as it starts. It resolves with false if it is refused. */
  track(fieldId: string, outcome: Promise<boolean>): void;
  /** The field of the latest pick that is still under way. */
  pickingId: string | undefined;
  isWaitedFor: boolean;
  /** Resolves once every pick has ended: with false if one was refused, or the form was left meanwhile. */
  finish(): Promise<boolean>;
}

/** The pictures, movies and new linked objects that are still on their way into a form. A long movie can take a minute. */
export function usePicks(): Picks {
  const [underWay, setUnderWay] = useState<readonly PickUnderWay[]>([]);
  const [isWaitedFor, setWaitedFor] = useState(false);
  const isOpen = useRef(true);

  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  const track = useCallback((fieldId: string, outcome: Promise<boolean>) => {
    const pick = { fieldId, outcome };
    setUnderWay((picks) => [...picks, pick]);
    void outcome.then(() => setUnderWay((picks) => picks.filter((other) => other !== pick)));
  }, []);

  async function finish(): Promise<boolean> {
    setWaitedFor(underWay.length > 0);
    const outcomes = await Promise.all(underWay.map(({ outcome }) => outcome));
    setWaitedFor(false);
    return isOpen.current && outcomes.every(Boolean);
  }

  return { track, pickingId: underWay.at(-1)?.fieldId, isWaitedFor, finish };
}
