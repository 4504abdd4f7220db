import {parseDeepLink} from '../domain/deepLinks';
import {linkReceived, selectPendingLink} from './pendingLinkSlice';
import type {AppThunk} from './types';

export const receiveUrl =
  (url: string | null): AppThunk<void> =>
  (dispatch, getState, {config}) => {
    const target = url === null ? null : parseDeepLink(url, config.apiUrl);
    // A tap on the widget during sign-up must not discard a pending invite.
    const hasLowerPriority =
      target?.screen === 'Today' && selectPendingLink(getState()) !== null;
    if (target && !hasLowerPriority) {
      dispatch(linkReceived(target));
    }
  };

export const receiveInitialUrl =
  (): AppThunk =>
  async (dispatch, _getState, {links}) =>
    dispatch(receiveUrl(await links.getInitialUrl()));
