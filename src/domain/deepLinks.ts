import {HANDLE_PATTERN, normalizeHandle} from './rules';

export const URL_SCHEME = 'gymcheckfriend://';
export const TODAY_URL = `${URL_SCHEME}today`;

export type LinkTarget =
  {screen: 'Today'} | {screen: 'Friends'; params: {handle: string}};

export function createInviteUrl(apiUrl: string, handle: string): string {
  return `${apiUrl}/invite/${handle}`;
}

/** Returns the screen that `url` opens, or null if it is not one of the app's links. */
export function parseDeepLink(url: string, apiUrl: string): LinkTarget | null {
  const prefix = [URL_SCHEME, `${apiUrl}/`].find(candidate =>
    url.toLowerCase().startsWith(candidate.toLowerCase()),
  );
  if (prefix === undefined) {
    return null;
  }
  const [route, parameter = ''] = url.slice(prefix.length).split(/[/?#]/);
  if (route === 'today') {
    return {screen: 'Today'};
  }
  const handle = normalizeHandle(parameter.replace(/^%40/, '@'));
  return route === 'invite' && HANDLE_PATTERN.test(handle)
    ? {screen: 'Friends', params: {handle}}
    : null;
}
