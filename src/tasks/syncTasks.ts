import type {Services} from '../services';
import {runDetection} from '../store/detection/detectionThunks';
import {selectIsSignedIn} from '../store/session/tokenSlice';
import {discardToken} from '../store/session/tokenThunks';
import {offlineChanged, selectIsOffline} from '../store/sync/connectionSlice';
import {selectNextPendingOp} from '../store/sync/pendingOpsSlice';
import {syncWithServer} from '../store/sync/refreshThunks';
import type {TaskRunner} from './taskRunner';

export function registerSyncTasks(
  {dispatch, observeState, runAtDeadline, runTask}: TaskRunner,
  {api, network}: Services,
) {
  api.onUnauthorized(() => runTask(discardToken()));
  // Detection sends the queue, once a stored exit has replaced its open write.
  runAtDeadline(
    state => selectNextPendingOp(state)?.retryAt ?? null,
    runDetection({isRefresh: false}),
  );

  network.onConnectivityChange(isOnline =>
    isOnline ? runTask(syncWithServer()) : dispatch(offlineChanged(true)),
  );

  // Covers a sign-in, and a server that responds again although the network never changed.
  observeState(
    state => selectIsSignedIn(state) && !selectIsOffline(state),
    async (canSync, couldSync) => {
      if (canSync && couldSync === false) {
        await runTask(syncWithServer());
      }
    },
  );
}
