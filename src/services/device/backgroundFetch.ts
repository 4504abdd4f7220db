import {Platform} from 'react-native';
import NativeBackgroundFetch from 'react-native-background-fetch';
import type {BackgroundFetch, CrashReporter} from '../system';

const HEADLESS_OPTIONS = {
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export function createBackgroundScheduler({
  recordError,
}: CrashReporter): BackgroundFetch {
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

    async scheduleWakeUp(reason, delayMs) {
      // iOS runs a scheduled task only when it chooses, usually while charging.
      if (Platform.OS === 'android') {
        await NativeBackgroundFetch.scheduleTask({
          ...HEADLESS_OPTIONS,
          taskId: `com.gymcheckfriend.${reason}`,
          delay: delayMs,
        });
      }
    },
  };
}
