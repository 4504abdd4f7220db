import {createCoalescer, createMutex} from '../domain/mutex';

export type Locks = ReturnType<typeof createLocks>;

/** Returns one lock for each job that screens and background tasks can start at the same time. */
export function createLocks() {
  // Uploads and downloads share a mutex, so a page read before a write is never applied after it.
  const recordTransfer = createMutex();
  // The same holds for the follow list and its writes.
  const follows = createMutex();
  return {
    recordTransfer,
    flushPendingOps: createCoalescer(recordTransfer),
    loadState: createCoalescer(),
    saveState: createCoalescer(),
    processGeofenceEvents: createCoalescer(),
    checkPresence: createMutex(),
    reconcileGeofences: createCoalescer(),
    follows,
    refreshFollows: createCoalescer(follows),
    refreshFriendStatuses: createCoalescer(),
    notificationDisplay: createMutex(),
    publishWidget: createCoalescer(),
    user: createMutex(),
    gyms: createMutex(),
  };
}
