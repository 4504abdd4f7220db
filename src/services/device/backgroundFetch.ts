import NativeBackgroundFetch from 'react-native-background-fetch';
import type {BackgroundFetch, CrashReporter} from '../system';

export interface BackgroundScheduler extends BackgroundFetch {
  /** Adds a task that runs on each wake-up, beside the registered one. */
  addTask(task: () => Promise<void>): void;
  /** Android only. Requests one extra wake-up, in place of an earlier request. */
  scheduleWakeUp(delayMs: number): Promise<void>;
}

const SURVIVE_TERMINATION = {
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

export function createBackgroundScheduler({
  recordError,
}: CrashReporter): BackgroundScheduler {
  const tasks: (() => Promise<void>)[] = [];

  async function runTasks(taskId: string): Promise<void> {
    await Promise.all(tasks.map(task => task().catch(recordError)));
    NativeBackgroundFetch.finish(taskId);
  }

  return {
    registerTask(task) {
      tasks.push(task);
      // No network is required: stored deadlines must also be applied offline.
      NativeBackgroundFetch.configure(
        {...SURVIVE_TERMINATION, minimumFetchInterval: 15},
        runTasks,
        taskId => NativeBackgroundFetch.finish(taskId),
      ).catch(error => {
        // iOS rejects when the user has turned Background App Refresh off.
        console.warn('Background fetch is unavailable', error);
      });
      NativeBackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
        if (timeout) {
          NativeBackgroundFetch.finish(taskId);
        } else {
          await runTasks(taskId);
        }
      });
    },

    addTask(task) {
      tasks.push(task);
    },

    async scheduleWakeUp(delayMs) {
      await NativeBackgroundFetch.scheduleTask({
        ...SURVIVE_TERMINATION,
        taskId: 'com.gymcheckfriend.wakeup',
        delay: delayMs,
      });
    },
  };
}
