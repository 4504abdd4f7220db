import {Platform} from 'react-native';
import BackgroundGeolocation, {
  AuthorizationStatus,
  PersistMode,
  type Config,
  type GeofenceTrigger,
  type Subscription,
} from 'react-native-background-geolocation';
import {DWELL_MS} from '../../domain/detection/model';
import {createEmitter} from '../../domain/emitter';
import {SECOND_MS} from '../../domain/rules';
import type {Geofencing, Permissions, PositionProvider} from '../location';
import type {CrashReporter} from '../system';
import {createGeofenceEventStore} from './geofenceEventStore';
import {toPositionFix} from './positionFix';

export interface LocationAccess {
  isServiceEnabled(): Promise<boolean>;
  onChange: Permissions['onLocationAccessChange'];
}

interface BackgroundLocation {
  geofencing: Geofencing;
  locationAccess: LocationAccess;
  getBackgroundPosition: PositionProvider['getBackgroundPosition'];
}

// Smaller regions may never fire. The position taken when the dwell ends applies
// the gym's own radius.
const MIN_REGION_RADIUS_M = 200;
const POSITION_TIMEOUT_SECONDS = 10;

const CONFIG: Config = {
  geolocation: {
    locationAuthorizationRequest: 'Always',
    disableLocationAuthorizationAlert: true,
    // High accuracy runs a foreground service, which Google Play forbids for geofencing.
    geofenceModeHighAccuracy: false,
  },
  app: {stopOnTerminate: false, startOnBoot: true, enableHeadless: true},
  activity: {disableMotionActivityUpdates: true},
  persistence: {
    persistMode: PersistMode.Geofence,
    maxDaysToPersist: 7,
    disableProviderChangeRecord: true,
  },
};

/** Asks the system not to suspend the process until `task` settles. */
async function runAsBackgroundTask(task: () => Promise<void>): Promise<void> {
  const pendingTaskId = BackgroundGeolocation.startBackgroundTask();
  try {
    await task();
  } finally {
    await BackgroundGeolocation.stopBackgroundTask(await pendingTaskId);
  }
}

export function createBackgroundLocation({
  recordError,
}: CrashReporter): BackgroundLocation {
  const eventStore = createGeofenceEventStore({recordError});
  const accessChanges = createEmitter();
  let initialization: Promise<unknown> | null = null;
  let positionWatch: Promise<Subscription> | null = null;

  /** `ready` releases queued events, so it is deferred until the listeners exist. */
  function waitUntilReady(): Promise<unknown> {
    initialization ??= BackgroundGeolocation.ready(CONFIG).catch(error => {
      initialization = null;
      throw error;
    });
    return initialization;
  }

  async function startPositionWatch(): Promise<Subscription> {
    try {
      await waitUntilReady();
      // watchPosition returns a promise, although its type says otherwise.
      return await BackgroundGeolocation.watchPosition(
        {interval: 30 * SECOND_MS, persist: false},
        () => {},
      );
    } catch (error) {
      positionWatch = null;
      throw error;
    }
  }

  const geofencing: Geofencing = {
    registerTask(task) {
      BackgroundGeolocation.onGeofence(event => {
        eventStore.addEvent(event);
        runAsBackgroundTask(task).catch(recordError);
      });
      BackgroundGeolocation.onProviderChange(() => {
        accessChanges.emit().catch(recordError);
      });
      // Android delivers events here while the app has no activity.
      BackgroundGeolocation.registerHeadlessTask(async ({name, params}) => {
        if (name === 'geofence') {
          eventStore.addEvent(params as GeofenceTrigger);
          await task();
        } else if (name === 'boot') {
          await task();
        } else if (name === 'providerchange') {
          await accessChanges.emit();
        }
      });
      waitUntilReady().catch(recordError);
    },

    async listEvents() {
      await waitUntilReady();
      return eventStore.listEvents();
    },

    deleteEvents: eventStore.deleteEvents,

    async listGeofences() {
      await waitUntilReady();
      const regions = await BackgroundGeolocation.getGeofences();
      return regions.map(({identifier, latitude, longitude, extras}) => ({
        gymId: identifier,
        lat: latitude,
        lng: longitude,
        radiusM: Number(extras?.radiusM),
      }));
    },

    async addGeofence({gymId, lat, lng, radiusM}) {
      await waitUntilReady();
      await BackgroundGeolocation.addGeofence({
        identifier: gymId,
        latitude: lat,
        longitude: lng,
        radius: Math.max(radiusM, MIN_REGION_RADIUS_M),
        extras: {radiusM},
        notifyOnEntry: true,
        notifyOnExit: true,
        // The library's dwell timer stalls in a suspended iOS process.
        ...(Platform.OS === 'android' && {
          notifyOnDwell: true,
          loiteringDelay: DWELL_MS,
        }),
      });
    },

    async removeGeofence(gymId) {
      await waitUntilReady();
      await BackgroundGeolocation.removeGeofence(gymId);
    },

    async setMonitoringEnabled(isEnabled) {
      await waitUntilReady();
      const state = await BackgroundGeolocation.getState();
      if (isEnabled && !state.enabled) {
        await BackgroundGeolocation.startGeofences();
      } else if (!isEnabled && state.enabled) {
        await BackgroundGeolocation.stop();
      }
    },

    async setKeepAliveEnabled(isEnabled) {
      if (Platform.OS !== 'ios') {
        return;
      }
      if (isEnabled) {
        positionWatch ??= startPositionWatch();
        await positionWatch;
      } else {
        const previousWatch = positionWatch;
        positionWatch = null;
        (await previousWatch)?.remove();
      }
    },
  };

  async function getProviderState() {
    await waitUntilReady();
    return BackgroundGeolocation.getProviderState();
  }

  return {
    geofencing,

    locationAccess: {
      isServiceEnabled: async () => (await getProviderState()).enabled,
      onChange: accessChanges.subscribe,
    },

    async getBackgroundPosition() {
      // getCurrentPosition would prompt for whatever is missing.
      const {enabled, status} = await getProviderState();
      if (!enabled || status !== AuthorizationStatus.Always) {
        return null;
      }
      return BackgroundGeolocation.getCurrentPosition({
        persist: false,
        samples: 1,
        timeout: POSITION_TIMEOUT_SECONDS,
        maximumAge: 10 * SECOND_MS,
      }).then(toPositionFix, () => null);
    },
  };
}
