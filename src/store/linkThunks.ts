import {parseDeepLink} from '../domain/deepLinks';
import {linkReceived} from './pendingLinkSlice';
import type {AppThunk} from './types';

export const receiveUrl =
  (url: string | null): AppThunk<void> =>
  (dispatch, _getState, {config}) => {
    const target = url === null ? null : parseDeepLink(url, config.apiUrl);
    if (target) {
      dispatch(linkReceived(target));
    }
  };

export const receiveInitialUrl =
  (): AppThunk =>
  async (dispatch, _getState, {links}) =>
    dispatch(receiveUrl(await links.getInitialUrl()));
