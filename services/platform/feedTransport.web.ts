import type { CreateAxiosDefaults } from 'axios';

/** A Cache-Control header would need the site's consent in a preflight request. fetch's cache mode does not. */
export const FEED_TRANSPORT: CreateAxiosDefaults = {
  adapter: 'fetch',
  fetchOptions: { cache: 'no-store', referrerPolicy: 'no-referrer' },
};

/** A browser does not tell a page whether a site is down or refuses other origins. */
export const NO_ANSWER: 'unreachable' | 'blocked' = 'blocked';
