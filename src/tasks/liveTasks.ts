import type {LiveServerMessage} from '../api/schema.generated';
import type {Unsubscribe} from '../domain/emitter';
import {SECOND_MS} from '../domain/rules';
import type {Services} from '../services';
import {selectIsForeground} from '../store/device/deviceSlice';
import {runBestEffort} from '../store/errorReporting';
import {refreshFollows} from '../store/friends/followThunks';
import {
  friendStatusesConfirmed,
  friendStatusReceived,
  friendStatusRemoved,
} from '../store/friends/friendStatusesSlice';
import {
  refreshFriendStatuses,
  replaceFriendStatuses,
} from '../store/friends/friendStatusThunks';
import {selectShouldRunInstantAlerts} from '../store/notifications/notificationSelectors';
import {pollPushMessages} from '../store/notifications/notificationThunks';
import {selectToken} from '../store/session/tokenSlice';
import {discardToken} from '../store/session/tokenThunks';
import {
  liveConnectionChanged,
  offlineChanged,
  selectIsLiveConnected,
} from '../store/sync/connectionSlice';
import {selectSync} from '../store/sync/syncSlice';
import type {AppThunk, RootState} from '../store/types';
import type {TaskRunner} from './taskRunner';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Nothing polls while the socket is connected, so its heartbeat repeats what has never succeeded. */
const retryInitialRequests = (): AppThunk<void> => (dispatch, getState) => {
  const {hasLoadedFollows, isPushRegistered} = selectSync(getState());
  if (!hasLoadedFollows) {
    dispatch(runBestEffort(refreshFollows()));
  }
  if (!isPushRegistered) {
    dispatch(runBestEffort(pollPushMessages()));
  }
};

const applyLiveMessage =
  (message: LiveServerMessage, receivedAt: string): AppThunk<void> =>
  dispatch => {
    switch (message.type) {
      case 'snapshot':
        dispatch(liveConnectionChanged(true));
        dispatch(replaceFriendStatuses(message.items));
        // The snapshot does not cover these two, which may have changed while the socket was down.
        dispatch(runBestEffort(refreshFollows()));
        dispatch(runBestEffort(pollPushMessages()));
        break;
      case 'status':
        dispatch(
          friendStatusReceived({status: message.status, updatedAt: receivedAt}),
        );
        break;
      case 'statusRemoved':
        dispatch(friendStatusRemoved(message.userId));
        break;
      case 'followsChanged':
        dispatch(runBestEffort(refreshFollows()));
        break;
      case 'pong':
        dispatch(retryInitialRequests());
        break;
    }
    dispatch(offlineChanged(false));
  };

export function registerLiveTasks(
  {dispatch, getState, observeState, runTask}: TaskRunner,
  {clock, instantAlerts, lifecycle, live, network}: Services,
) {
  let lastMessageAt: string | null = null;
  let cancelPoll: Unsubscribe | undefined;

  /** Returns the token to connect with, or null while no socket is needed. */
  function selectLiveToken(state: RootState): string | null {
    const isNeeded =
      selectIsForeground(state) ||
      (instantAlerts.isSupported && selectShouldRunInstantAlerts(state));
    return isNeeded ? selectToken(state) : null;
  }

  function selectIsLiveDown(state: RootState): boolean {
    return selectLiveToken(state) !== null && !selectIsLiveConnected(state);
  }

  function resetConnection() {
    const token = selectLiveToken(getState());
    return token === null ? live.disconnect() : live.connect(token);
  }

  function schedulePoll() {
    cancelPoll = clock.setTimer(
      new Date(clock.now().getTime() + POLL_INTERVAL_MS),
      () => {
        schedulePoll();
        return Promise.all([
          runTask(refreshFriendStatuses()),
          runTask(refreshFollows()),
          runTask(pollPushMessages()),
        ]);
      },
    );
  }

  live.onMessage(message => {
    lastMessageAt = clock.now().toISOString();
    dispatch(applyLiveMessage(message, lastMessageAt));
  });
  live.onDisconnect(() => {
    if (lastMessageAt !== null) {
      dispatch(friendStatusesConfirmed(lastMessageAt));
    }
    dispatch(liveConnectionChanged(false));
  });
  live.onUnauthorized(() => runTask(discardToken()));

  observeState(selectLiveToken, resetConnection);
  // A socket does not survive a change of network.
  network.onConnectivityChange(resetConnection);
  // A socket kept in the background may have been dropped unnoticed while the phone slept.
  lifecycle.onForegroundChange(isForeground => {
    if (isForeground) {
      resetConnection();
    }
  });
  observeState(selectIsLiveDown, isDown =>
    isDown ? schedulePoll() : cancelPoll?.(),
  );
}
