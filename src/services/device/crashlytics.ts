import type * as Crashlytics from '@react-native-firebase/crashlytics';
import {TurboModuleRegistry} from 'react-native';
import {redactError} from '../../domain/errorRedaction';
import type {CrashReporter} from '../system';
import {CRASHLYTICS_MODULE} from './identifiers';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
};

export function createCrashReporter(): CrashReporter {
  // react-native.config.js links Firebase only where its configuration file
  // exists, and the package throws when it is loaded without its native module.
  if (!TurboModuleRegistry.get(CRASHLYTICS_MODULE)) {
    return {recordError: error => console.error(redactError(error))};
  }
  const firebase: typeof Crashlytics = require('@react-native-firebase/crashlytics');
  const crashlytics = firebase.getCrashlytics();
  const recordError = (error: unknown) =>
    firebase.recordError(crashlytics, redactError(error));

  // getCrashlytics installed a global handler that uploads messages unchanged.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );

  // Crashlytics tracks only the Promise polyfill, which Hermes does not use. In
  // a debug build the tracker belongs to LogBox.
  if (!__DEV__) {
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, error) => recordError(error),
    });
  }

  return {recordError};
}
