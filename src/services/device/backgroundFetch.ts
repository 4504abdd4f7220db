import NativeBackgroundFetch from 'react-native-background-fetch';
import type {BackgroundFetch, CrashReporter} from '../system';

export interface BackgroundScheduler extends BackgroundFetch {
  /** Android only. Requests one extra run of the task, in place of an earlier request. */
  scheduleWakeUp(delayMs: number): Promise<void>;
}

const HEADLESS_OPTIONS = {
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export function createBackgroundScheduler({
  recordError,
}: CrashReporter): BackgroundScheduler {
  return {
    registerTask(task) {
      async function runTask(taskId: string): Promise<void> {
        await task().catch(recordError);
        NativeBackgroundFetch.finish(taskId);
      }

      // No network is required: stored deadlines must also be applied offline.
      NativeBackgroundFetch.configure(
        {...HEADLESS_OPTIONS, minimumFetchInterval: 15},
        runTask,
        taskId => NativeBackgroundFetch.finish(taskId),
      ).catch(error => {
        // iOS rejects when the user has turned Background App Refresh off.
        console.warn('Background fetch is unavailable', error);
      });
      NativeBackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
        if (timeout) {
          NativeBackgroundFetch.finish(taskId);
        } else {
          await runTask(taskId);
        }
      });
    },

    async scheduleWakeUp(delayMs) {
      await NativeBackgroundFetch.scheduleTask({
        ...HEADLESS_OPTIONS,
        taskId: 'com.gymcheckfriend.wakeup',
        delay: delayMs,
      });
    },
  };
}
