import type { CreateAxiosDefaults } from 'axios';

/** The system's HTTP cache would otherwise answer a poll with an old reply. */
export const FEED_TRANSPORT: CreateAxiosDefaults = { headers: { 'Cache-Control': 'no-cache' } };

/** What it means when a request gets no answer. */
export const NO_ANSWER: 'unreachable' | 'blocked' = 'unreachable';
