import {Linking, Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {PermissionName, PermissionStatus} from '../../domain/types';
import type {Permissions} from '../location';
import type {LocationAccess} from './backgroundGeolocation';

const {ANDROID, IOS} = PERMISSIONS;

const ANDROID_LOCATION = {
  whileUsing: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
  always: ANDROID.ACCESS_BACKGROUND_LOCATION,
  isPrecise: async () =>
    (await check(ANDROID.ACCESS_FINE_LOCATION)) === 'granted',
};

const IOS_LOCATION = {
  whileUsing: [IOS.LOCATION_WHEN_IN_USE],
  always: IOS.LOCATION_ALWAYS,
  isPrecise: async () => (await checkLocationAccuracy()) === 'full',
};

/** Returns the most permissive of `statuses`. */
function mergeStatuses(statuses: NativeStatus[]): PermissionStatus {
  if (statuses.includes('granted') || statuses.includes('limited')) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

/** Before Android 10 the background permission is `unavailable`: the foreground one covers it. */
function toAlwaysStatus(
  status: NativeStatus,
  whileUsingStatus: PermissionStatus,
): PermissionStatus {
  return status === 'unavailable' ? whileUsingStatus : mergeStatuses([status]);
}

export function createPermissions(locationAccess: LocationAccess): Permissions {
  const isAndroid = Platform.OS === 'android';
  const location = isAndroid ? ANDROID_LOCATION : IOS_LOCATION;
  const lastRequestResults = new Map<PermissionName, PermissionStatus>();

  /** Android reports `blocked` only for a request; a later check says `denied`. */
  function applyLastRequestResult(
    name: PermissionName,
    status: PermissionStatus,
  ): PermissionStatus {
    const isBlocked =
      isAndroid &&
      status === 'denied' &&
      lastRequestResults.get(name) === 'blocked';
    return isBlocked ? 'blocked' : status;
  }

  async function showPrompt(name: PermissionName): Promise<PermissionStatus> {
    if (name === 'notifications') {
      const {status} = await requestNotifications(['alert', 'sound']);
      return mergeStatuses([status]);
    }
    // "Always" must follow "while using": asked first, iOS reports a
    // provisional grant and Android refuses.
    const whileUsingStatus = mergeStatuses(
      Object.values(await requestMultiple(location.whileUsing)),
    );
    if (name === 'locationWhileUsing' || whileUsingStatus !== 'granted') {
      return whileUsingStatus;
    }
    return toAlwaysStatus(await request(location.always), whileUsingStatus);
  }

  return {
    async checkPermissions() {
      const [whileUsing, always, notifications, isLocationServiceEnabled] =
        await Promise.all([
          Promise.all(location.whileUsing.map(name => check(name))),
          check(location.always),
          checkNotifications(),
          locationAccess.isServiceEnabled(),
        ]);
      const locationWhileUsing = mergeStatuses(whileUsing);
      return {
        locationWhileUsing: applyLastRequestResult(
          'locationWhileUsing',
          locationWhileUsing,
        ),
        locationAlways: applyLastRequestResult(
          'locationAlways',
          toAlwaysStatus(always, locationWhileUsing),
        ),
        notifications: applyLastRequestResult(
          'notifications',
          mergeStatuses([notifications.status]),
        ),
        // checkLocationAccuracy rejects without a location permission.
        isLocationPrecise:
          locationWhileUsing === 'granted' && (await location.isPrecise()),
        isLocationServiceEnabled,
      };
    },

    async requestPermission(name) {
      const status = await showPrompt(name);
      lastRequestResults.set(name, status);
      return status;
    },

    onLocationAccessChange: locationAccess.onChange,

    // iOS has no public link to the location services page.
    openSettings: page =>
      isAndroid && page === 'locationServices'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : openSettings('application'),
  };
}
