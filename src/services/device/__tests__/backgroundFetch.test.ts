import './mockNativeLibraries';
import library from 'react-native-background-fetch';
import {createBackgroundScheduler} from '../backgroundFetch';

function registerTask(task) {
  jest.clearAllMocks();
  const recordError = jest.fn();
  createBackgroundScheduler({recordError}).registerTask(task);
  return {
    recordError,
    emitFetch: library.configure.mock.lastCall[1],
    runHeadlessTask: library.registerHeadlessTask.mock.lastCall[0],
  };
}

test('finishes a headless event only after the task', async () => {
  let completeTask;
  const {runHeadlessTask} = registerTask(
    () => new Promise(resolve => (completeTask = resolve)),
  );

  const completion = runHeadlessTask({taskId: 'fetch-1', timeout: false});
  expect(library.finish).not.toHaveBeenCalled();

  completeTask();
  await completion;
  expect(library.finish).toHaveBeenCalledWith('fetch-1');
});

test('reports a failed task and still finishes the event', async () => {
  const error = new Error('Storage is unavailable');
  const {emitFetch, recordError} = registerTask(() => Promise.reject(error));

  await emitFetch('fetch-1');

  expect(recordError).toHaveBeenCalledWith(error);
  expect(library.finish).toHaveBeenCalledWith('fetch-1');
});

test('finishes a headless timeout without running the task', async () => {
  const task = jest.fn();

  await registerTask(task).runHeadlessTask({taskId: 'fetch-1', timeout: true});

  expect(task).not.toHaveBeenCalled();
  expect(library.finish).toHaveBeenCalledWith('fetch-1');
});
