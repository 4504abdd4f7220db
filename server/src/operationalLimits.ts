import {SECOND_MS} from './rules/durations.ts';

const KIB = 1024;

/** Limits that protect the server. Those of the product are in rules/limits.ts. */
export const OPERATIONAL_LIMITS = {
  // The largest diary entry is 102 KiB with every character escaped.
  bodyBytes: 128 * KIB,
  visitsPerPage: 2000,
  diaryEntriesPerPage: 1000,
  passkeysPerUser: 10,
  usersPerCleanupBatch: 500,

  attemptsPerCode: 5,
  codesPerEmailPerHour: 10,
  failuresPerEmailPerDay: 25,
  // The members of a gym share its IP address.
  codesPerIpPerHour: 30,
  signInRequestsPerIpPerHour: 300,

  readsPerUserPerMinute: 1200,
  writesPerUserPerDay: 10_000,
  handleSearchesPerUserPerHour: 300,
  exportsPerUserPerHour: 20,

  frameBytes: 4 * KIB,
  framesPerHeartbeat: 30,
  // A snapshot of 200 friends with the longest names is about 100 KiB.
  bufferedBytesPerSocket: 128 * KIB,
  socketsPerUser: 10,
  // After a restart, every client reconnects at about the same time.
  unauthenticatedSockets: 10_000,
  socketAuthTimeoutMs: 5 * SECOND_MS,
  heartbeatIntervalMs: 30 * SECOND_MS,
};

export type OperationalLimits = typeof OPERATIONAL_LIMITS;
