import type {Services} from '../services';
import type {AppStore} from '../store/createStore';
import {runBestEffort} from '../store/errorReporting';
import {loadState} from '../store/persistence/persistenceThunks';
import {registerGeofenceTasks} from './geofenceTasks';
import {registerLifecycleTasks} from './lifecycleTasks';
import {registerLinkTasks} from './linkTasks';
import {registerLiveTasks} from './liveTasks';
import {registerNotificationTasks} from './notificationTasks';
import {registerSyncTasks} from './syncTasks';
import {createTaskRunner} from './taskRunner';
import {registerWidgetTasks} from './widgetTasks';

/**
 * Registers every handler that runs without a screen, then loads the stored
 * state. Registration is synchronous, as headless launches require.
 */
export function startTasks(store: AppStore, services: Services): Promise<void> {
  const runner = createTaskRunner(store, services);
  registerLifecycleTasks(runner, services);
  registerGeofenceTasks(runner, services);
  registerSyncTasks(runner, services);
  registerLiveTasks(runner, services);
  registerNotificationTasks(runner, services);
  registerWidgetTasks(runner, services);
  registerLinkTasks(runner, services);
  return store.dispatch(runBestEffort(loadState()));
}
