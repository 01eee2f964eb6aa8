import type { MediaKind } from '@rowlark/core';

/** Where the server may download from, and how it treats those hosts. */
export interface DownloadPolicy {
  /** Addresses or ranges that are let through although they are not public. */
  privateAddresses: string[];
  /** A host gets this many requests at once, and then one every `gapMs`. */
  burst: number;
  gapMs: number;
  /** How long a reply may send nothing. */
  stallMs: number;
  deadlineMs: Record<MediaKind, number>;
}

export interface MediaSettings {
  /** Shared by all server processes. */
  directory: string;
  /** For each account. */
  quotaBytes: number;
  downloads: DownloadPolicy;
}

/** At most 100 requests to a host in any five minutes, past which some picture services start to refuse. */
export const PUBLIC_DOWNLOADS: DownloadPolicy = {
  privateAddresses: [],
  burst: 25,
  gapMs: 4_000,
  stallMs: 15_000,
  deadlineMs: { picture: 60_000, movie: 600_000 },
};
