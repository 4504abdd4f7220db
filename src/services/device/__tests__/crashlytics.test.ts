import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {NativeModules} from 'react-native';
import {createCrashReporter} from '../crashlytics';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const ERROR = new Error('No user nora@example.org');

function createReleaseReporter({isLinked}) {
  jest.clearAllMocks();
  const nativeHandler = jest.fn();
  global.__DEV__ = false;
  global.HermesInternal = {enablePromiseRejectionTracker: jest.fn()};
  global.ErrorUtils = {
    getGlobalHandler: () => nativeHandler,
    setGlobalHandler: jest.fn(),
  };
  NativeModules.NativeRNFBTurboCrashlytics = isLinked ? {} : undefined;
  return {reporter: createCrashReporter(), nativeHandler};
}

test('does not start Firebase in a build without it', () => {
  createReleaseReporter({isLinked: false});

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('redacts a recorded error', () => {
  createReleaseReporter({isLinked: true}).reporter.recordError(ERROR);

  expect(recordError.mock.lastCall[1].message).toBe('No user [email]');
});

test('redacts an uncaught error and keeps it fatal', () => {
  const {nativeHandler} = createReleaseReporter({isLinked: true});
  const [handleError] = ErrorUtils.setGlobalHandler.mock.lastCall;

  handleError(ERROR, true);

  expect(nativeHandler.mock.calls).toEqual([[Error('No user [email]'), true]]);
});

test('redacts an unhandled rejection', () => {
  createReleaseReporter({isLinked: true});
  const [tracker] =
    global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  tracker.onUnhandled(1, ERROR);

  expect(recordError.mock.lastCall[1].message).toBe('No user [email]');
});
