import {v4 as createUuid} from 'uuid';
import {isInside} from '../../src/domain/distance';
import {createEmitter} from '../../src/domain/emitter';
import type {Coordinate, PositionFix} from '../../src/domain/types';
import type {
  Geofence,
  GeofenceEvent,
  Geofencing,
  PositionProvider,
} from '../../src/services/location';
import type {Clock} from '../../src/services/system';
import {createStoredValue, type DeviceMemory} from './deviceMemory';
import {DISTANT_POSITION, GYM_POSITION, HOME_POSITION} from './positions';

const ACCURACY_M = 10;

export function createFakeLocation(memory: DeviceMemory, clock: Clock) {
  const coordinate = createStoredValue(memory, 'coordinate', HOME_POSITION);
  const hasFix = createStoredValue(memory, 'hasFix', true);
  const geofences = createStoredValue<Geofence[]>(memory, 'geofences', []);
  const events = createStoredValue<GeofenceEvent[]>(
    memory,
    'geofenceEvents',
    [],
  );
  const isMonitoring = createStoredValue(memory, 'isMonitoring', false);
  const isKeepAliveEnabled = createStoredValue(
    memory,
    'isKeepAliveEnabled',
    false,
  );
  const tasks = createEmitter();

  function storeEvent(
    action: GeofenceEvent['action'],
    gymId: string,
    time = clock.now(),
  ) {
    events.set([
      ...events.get(),
      {id: createUuid(), gymId, action, timestamp: time.toISOString()},
    ]);
  }

  function omitGeofence(gymId: string): Geofence[] {
    return geofences.get().filter(geofence => geofence.gymId !== gymId);
  }

  async function getFix(): Promise<PositionFix | null> {
    return hasFix.get() ? {...coordinate.get(), accuracyM: ACCURACY_M} : null;
  }

  const geofencing: Geofencing = {
    registerTask: tasks.subscribe,
    listEvents: async () => events.get(),
    deleteEvents: async ids =>
      events.set(events.get().filter(event => !ids.includes(event.id))),
    listGeofences: async () => geofences.get(),
    async addGeofence(geofence) {
      geofences.set([...omitGeofence(geofence.gymId), geofence]);
      if (isInside(coordinate.get(), geofence)) {
        storeEvent('enter', geofence.gymId);
        tasks.emit();
      }
    },
    removeGeofence: async gymId => geofences.set(omitGeofence(gymId)),
    setMonitoringEnabled: async isEnabled => isMonitoring.set(isEnabled),
    setKeepAliveEnabled: async isEnabled => isKeepAliveEnabled.set(isEnabled),
  };

  const position: PositionProvider = {
    getForegroundPosition: getFix,
    getBackgroundPosition: getFix,
  };

  /** Moves the phone, reports each boundary that it crossed, and resolves when the app has handled them. */
  async function moveTo(destination: Coordinate) {
    const crossed = geofences
      .get()
      .filter(
        geofence =>
          isInside(coordinate.get(), geofence) !==
          isInside(destination, geofence),
      );
    coordinate.set(destination);
    if (isMonitoring.get() && crossed.length > 0) {
      crossed.forEach(geofence =>
        storeEvent(
          isInside(destination, geofence) ? 'enter' : 'exit',
          geofence.gymId,
        ),
      );
      await tasks.emit();
    }
  }

  return {
    geofencing,
    position,
    moveTo,
    enterGym: () => moveTo(geofences.get()[0] ?? GYM_POSITION),
    leaveGym: () => moveTo(DISTANT_POSITION),
    /** Moves the phone without any event, as when the system misses one. */
    setCoordinate: coordinate.set,
    setHasFix: hasFix.set,
    /** Stores an event without waking the app. */
    storeEvent,
    runTask: tasks.emit,
    isKeepAliveEnabled: isKeepAliveEnabled.get,
  };
}
