import {runDetection} from '../detection/detectionThunks';
import {reconcileGeofences} from '../detection/geofenceThunks';
import {selectTimeZone} from '../device/deviceSlice';
import {readDeviceSettings, refreshPermissions} from '../device/deviceThunks';
import {runBestEffort} from '../errorReporting';
import {refreshFollows} from '../friends/followThunks';
import {refreshFriendStatuses} from '../friends/friendStatusThunks';
import {refreshGyms} from '../gyms/gymThunks';
import {pollPushMessages} from '../notifications/notificationThunks';
import {selectIsSignedIn} from '../session/tokenSlice';
import {refreshUser} from '../session/userThunks';
import type {AppThunk} from '../types';
import {publishWidget} from '../widget';
import {downloadHistory} from './downloadThunks';
import {selectNextPendingOp} from './pendingOpsSlice';
import {selectSync, syncProgressed} from './syncSlice';
import {flushPendingOps} from './uploadThunks';

const reportTimeZone =
  (): AppThunk =>
  async (dispatch, getState, {api}) => {
    const timeZone = selectTimeZone(getState());
    if (timeZone !== selectSync(getState()).reportedTimeZone) {
      await api.putStatus({timeZone});
      dispatch(syncProgressed({reportedTimeZone: timeZone}));
    }
  };

const syncRecords = (): AppThunk => async (dispatch, getState) => {
  await dispatch(runDetection({isRefresh: false}));
  await dispatch(downloadHistory());
  // The download queues the records that a restored server has lost.
  if (selectNextPendingOp(getState())?.attempts === 0) {
    await dispatch(flushPendingOps());
  }
};

const runInParallel =
  (steps: AppThunk[]): AppThunk =>
  async dispatch => {
    await Promise.all(steps.map(step => dispatch(runBestEffort(step))));
  };

/** Uploads the queue and downloads everything else. Never rejects. */
export const syncWithServer = (): AppThunk => async (dispatch, getState) => {
  if (selectIsSignedIn(getState())) {
    await dispatch(
      runInParallel([
        refreshFriendStatuses(),
        reportTimeZone(),
        syncRecords(),
        refreshUser(),
        refreshGyms(),
        refreshFollows(),
        pollPushMessages(),
      ]),
    );
  }
};

/** Runs on launch, foreground and background fetch. Never rejects. */
export const refreshApp = (): AppThunk => async dispatch => {
  dispatch(readDeviceSettings());
  await dispatch(runBestEffort(refreshPermissions()));
  await dispatch(
    runInParallel([runDetection({isRefresh: true}), syncWithServer()]),
  );
  await dispatch(runInParallel([reconcileGeofences(), publishWidget()]));
};
