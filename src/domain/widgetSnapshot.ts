import type {FriendStatus} from './types';

export interface WidgetFriend extends Omit<
  FriendStatus,
  'displayName' | 'initials'
> {
  /** The display name, or the initials when the user chose initials only. */
  label: string;
}

/** Everything that a widget stores. A signed-out phone has no snapshot. */
export interface WidgetSnapshot {
  /** When `friends` was last confirmed by the server; null before the first response. */
  updatedAt: string | null;
  isOffline: boolean;
  initialsOnly: boolean;
  friends: WidgetFriend[];
}

export function createWidgetSnapshot(
  statuses: readonly FriendStatus[],
  options: Omit<WidgetSnapshot, 'friends'>,
): WidgetSnapshot {
  const friends = statuses.map(({displayName, initials, ...status}) => ({
    ...status,
    label: options.initialsOnly ? initials : displayName,
  }));
  return {...options, friends};
}
