import type { Feed } from '@rowlark/core';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useImportSession, type ImportSession } from '../../components/importing';
import { fetchReply, systemFeedClock, type Reply } from '../../services/feeds';
import type { ImportReading } from '../../services/importing';
import type { ClassData } from '../../services/store/snapshot';

export interface FeedTest {
  run(): void;
  isFetching: boolean;
  reply: Reply | undefined;
  session: ImportSession;
  /** Undefined for an empty list too, which shows nothing to map. */
  reading: ImportReading | undefined;
}

/** Fetches once and reads the reply as an import. Editing the address cancels the request and forgets the reply. */
export function useFeedTest({ properties, feed }: ClassData, url: string, format: Feed['format']): FeedTest {
  const request = useRef<AbortController>(undefined);
  const {
    mutate,
    reset,
    isPending,
    data: reply,
  } = useMutation({
    mutationFn() {
      request.current?.abort();
      request.current = new AbortController();
      return fetchReply(url, request.current.signal, systemFeedClock);
    },
    gcTime: 0,
  });
  useEffect(
    () => () => {
      request.current?.abort();
      reset();
    },
    [reset, url],
  );

  const plan = feed?.options.mapping?.plan;
  const session = useImportSession(
    reply?.failure ? undefined : reply?.body,
    { properties, plans: plan && [plan], addsProperties: true, expectsFractions: true, cannotAsk: true },
    { format, location: plan?.layout.location, encoding: plan?.layout.encoding },
  );
  const { reading, problem, chooseLayout } = session;
  // The table was chosen in an earlier reply of another shape.
  useEffect(() => {
    if (problem?.code === 'tableMissing') chooseLayout({ location: undefined });
  }, [chooseLayout, problem]);

  return {
    run: () => mutate(),
    isFetching: isPending,
    reply,
    session,
    reading: reading?.table.columns.length ? reading : undefined,
  };
}
