import {createWidgetSnapshot} from '../../domain/widgetSnapshot';

/** 18:42 in Berlin. */
export const NOW = new Date('2027-03-08T17:42:00.000Z');

export function createStatus(displayName, state, minutesToday = 0) {
  const start = new Date(NOW.getTime() - minutesToday * 60_000);
  const initials = displayName.replace(/[^A-Z]/g, '');
  return {
    userId: `user-${initials}`,
    displayName,
    initials,
    state,
    minutesToday,
    since: state === 'atGym' ? start.toISOString() : null,
    localDate: '2027-03-08',
    updatedAt: NOW.toISOString(),
    expiresAt: '2027-03-08T23:00:00.000Z',
  };
}

export function createSnapshot(statuses, options = {}) {
  return createWidgetSnapshot(statuses, {
    updatedAt: NOW.toISOString(),
    isOffline: false,
    initialsOnly: false,
    ...options,
  });
}
