import {
  formatClockTime,
  formatCount,
  formatLocalDate,
  type TimeFormat,
} from '../domain/format';
import {
  advanceStatus,
  compareFriendStatuses,
  getLocalDate,
} from '../domain/rules';
import type {StatusState} from '../domain/types';
import type {WidgetFriend, WidgetSnapshot} from '../domain/widgetSnapshot';

// ios/FriendsWidget/WidgetContent.swift is the Swift counterpart of this file.

export type WidgetSize = 'small' | 'medium';

export interface WidgetRow {
  userId: string;
  label: string;
  state: StatusState;
  statusText: string;
}

export interface WidgetMessageContent {
  kind: 'message';
  icon: 'logo' | 'addFriend';
  message: string;
  accessibilityLabel: string;
}

export interface WidgetFriendsContent {
  kind: 'friends';
  atGymCount: number;
  countCaption: string;
  rows: WidgetRow[];
  footer: string;
  accessibilityLabel: string;
}

export type WidgetContent = WidgetMessageContent | WidgetFriendsContent;

export const ROWS_PER_COLUMN = 3;
export const COLUMN_COUNTS: Record<WidgetSize, number> = {small: 1, medium: 2};

function createMessage(
  icon: WidgetMessageContent['icon'],
  message: string,
): WidgetMessageContent {
  return {kind: 'message', icon, message, accessibilityLabel: message};
}

function compareFriends(a: WidgetFriend, b: WidgetFriend): number {
  return compareFriendStatuses(
    {...a, displayName: a.label},
    {...b, displayName: b.label},
  );
}

function createRow(friend: WidgetFriend): WidgetRow {
  const {userId, label, state, minutesToday} = friend;
  const statusText = state === 'none' ? 'Not yet' : `${minutesToday} min`;
  return {userId, label, state, statusText};
}

function describeFriend({label, state, minutesToday}: WidgetFriend): string {
  const duration = formatCount(minutesToday, 'minute');
  switch (state) {
    case 'atGym':
      return `${label}, at the gym, ${duration}`;
    case 'visited':
      return `${label}, visited, ${duration}`;
    case 'none':
      return `${label}, not yet`;
  }
}

/** "18:42", or "7 Mar, 18:42" when `updatedAt` is not today. */
function formatUpdateTime(
  updatedAt: string,
  now: Date,
  timeFormat: TimeFormat,
): string {
  const time = formatClockTime(updatedAt, timeFormat);
  const localDate = getLocalDate(new Date(updatedAt), timeFormat.timeZone);
  return localDate === getLocalDate(now, timeFormat.timeZone)
    ? time
    : `${formatLocalDate(localDate, 'd MMM')}, ${time}`;
}

/** Returns what a widget shows at `now`. A null `snapshot` is the signed-out state. */
export function getWidgetContent(
  snapshot: WidgetSnapshot | null,
  size: WidgetSize,
  now: Date,
  timeFormat: TimeFormat,
): WidgetContent {
  if (snapshot === null) {
    return createMessage('logo', 'Sign in to see friends');
  }
  if (snapshot.updatedAt === null) {
    return createMessage(
      'logo',
      snapshot.isOffline ? 'Go online to see friends' : 'Looking for friends…',
    );
  }
  if (snapshot.friends.length === 0) {
    return createMessage('addFriend', 'No friends yet. Add some');
  }

  const friends = snapshot.friends
    .map(friend => advanceStatus(friend, now))
    .sort(compareFriends);
  const visibleFriends = friends.slice(
    0,
    COLUMN_COUNTS[size] * ROWS_PER_COLUMN,
  );
  const atGymCount = friends.filter(({state}) => state === 'atGym').length;
  const updateTime = formatUpdateTime(snapshot.updatedAt, now, timeFormat);
  const footer = snapshot.isOffline
    ? `Offline · ${updateTime}`
    : `Updated ${updateTime}`;

  return {
    kind: 'friends',
    atGymCount,
    countCaption: 'at the\ngym now',
    rows: visibleFriends.map(createRow),
    footer,
    accessibilityLabel: [
      `${formatCount(atGymCount, 'friend')} at the gym now`,
      ...visibleFriends.map(describeFriend),
      footer,
    ].join('. '),
  };
}
