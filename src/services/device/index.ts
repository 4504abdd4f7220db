import {Platform} from 'react-native';
import type {Services} from '..';
import {createServerServices} from '../serverServices';
import {createAndroidWidget} from './androidWidget';
import {createKeyValueStorage} from './asyncStorage';
import {createBackgroundScheduler} from './backgroundFetch';
import {createBackgroundLocation} from './backgroundGeolocation';
import {clock} from './clock';
import {hasGoogleMapsKey, readAppConfig} from './config';
import {createCrashReporter} from './crashlytics';
import {getForegroundPosition} from './geolocationService';
import {createIosWidget} from './iosWidget';
import {tokenStorage} from './keychain';
import {lifecycle} from './lifecycle';
import {links} from './links';
import {locale} from './locale';
import {createNetworkMonitor} from './network';
import {createInstantAlerts, createNotificationDisplay} from './notifee';
import {passkeys} from './passkeys';
import {createPermissions} from './permissions';
import {createSharing} from './sharing';
import AndroidTimePicker from './views/AndroidTimePicker';
import Gradient from './views/Gradient';
import GymMap from './views/GymMap';
import IosTimePicker from './views/IosTimePicker';

export function createDeviceServices(): Services {
  const isAndroid = Platform.OS === 'android';
  const crashReporter = createCrashReporter();
  const config = readAppConfig();
  const backgroundFetch = createBackgroundScheduler(crashReporter);
  const {geofencing, locationAccess, getBackgroundPosition} =
    createBackgroundLocation(crashReporter);

  return {
    ...createServerServices(config.apiUrl),
    backgroundFetch,
    clock,
    config,
    crashReporter,
    geofencing,
    instantAlerts: createInstantAlerts(),
    lifecycle,
    links,
    locale,
    network: createNetworkMonitor(),
    notifications: createNotificationDisplay(),
    passkeys,
    permissions: createPermissions(locationAccess),
    position: {getForegroundPosition, getBackgroundPosition},
    sharing: createSharing(clock, crashReporter),
    storage: createKeyValueStorage(),
    tokenStorage,
    views: {
      Gradient,
      GymMap: isAndroid && !hasGoogleMapsKey() ? null : GymMap,
      TimePicker: isAndroid ? AndroidTimePicker : IosTimePicker,
    },
    widget: isAndroid
      ? createAndroidWidget(clock, locale, backgroundFetch)
      : createIosWidget(config.apiUrl),
  };
}
