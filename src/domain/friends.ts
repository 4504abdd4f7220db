import {parseDeepLink} from './deepLinks';
import {HANDLE_PATTERN, normalizeHandle} from './rules';
import type {Follow} from './types';

export type FollowGroup = 'mutual' | 'following' | 'followers';

/** Another user, with or without a follow in either direction. */
export type Person = Omit<Follow, 'notify'>;

/** Returns the handle that `query` holds, as text or as a pasted invite link, or null if it is malformed. */
export function parseHandleQuery(query: string, apiUrl: string): string | null {
  const link = parseDeepLink(query.trim(), apiUrl);
  const handle =
    link?.screen === 'Friends' ? link.params.handle : normalizeHandle(query);
  return HANDLE_PATTERN.test(handle) ? handle : null;
}

/** The body includes `userId`, because the reported user can change their name and handle. */
export function createReportUrl(
  supportEmail: string,
  {userId, handle, displayName}: Person,
): string {
  const subject = `Report @${handle}`;
  const body = [
    `I’d like to report ${displayName} (@${handle}).`,
    `Account: ${userId}`,
    '',
    'What happened:',
    '',
  ].join('\r\n');
  return `mailto:${supportEmail}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}
