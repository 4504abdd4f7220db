import type {Services} from '../services';
import {selectIsSignedIn} from '../store/session/tokenSlice';
import {discardToken} from '../store/session/tokenThunks';
import {offlineChanged, selectIsOffline} from '../store/sync/connectionSlice';
import {selectNextPendingOp} from '../store/sync/pendingOpsSlice';
import {syncWithServer} from '../store/sync/refreshThunks';
import {flushPendingOps} from '../store/sync/uploadThunks';
import type {TaskRunner} from './taskRunner';

export function registerSyncTasks(
  {dispatch, observeState, runAtDeadline, runTask}: TaskRunner,
  {api, network}: Services,
) {
  api.onUnauthorized(() => runTask(discardToken()));
  runAtDeadline(
    state => selectNextPendingOp(state)?.retryAt ?? null,
    flushPendingOps(),
  );

  network.onConnectivityChange(isOnline =>
    isOnline ? runTask(syncWithServer()) : dispatch(offlineChanged(true)),
  );

  // Covers a sign-in, and a server that answers again although the network never changed.
  observeState(
    state => selectIsSignedIn(state) && !selectIsOffline(state),
    async (canSync, couldSync) => {
      if (canSync && couldSync === false) {
        await runTask(syncWithServer());
      }
    },
  );
}
