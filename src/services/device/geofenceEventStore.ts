import BackgroundGeolocation, {
  type GeofenceTrigger,
  type Location,
} from 'react-native-background-geolocation';
import type {GeofenceEvent} from '../location';
import type {CrashReporter} from '../system';

const ACTIONS = {ENTER: 'enter', EXIT: 'exit', DWELL: 'dwell'} as const;

function toGeofenceEvent(trigger: GeofenceTrigger): GeofenceEvent {
  const gymId = trigger.identifier;
  const action = ACTIONS[trigger.action];
  const timestamp = new Date(trigger.timestamp).toISOString();
  return {id: `${gymId}/${action}/${timestamp}`, gymId, action, timestamp};
}

/**
 * Reads geofence events from background-geolocation's database. The library
 * does not promise to write a record before it fires the event, so a delivered
 * event is also held in memory, under the id that its record will have.
 */
export function createGeofenceEventStore({recordError}: CrashReporter) {
  const pendingEvents = new Map<string, GeofenceEvent>();
  const deletedIds = new Set<string>();

  /** Returns false if the event was already deleted. */
  function addEvent(trigger: GeofenceTrigger): boolean {
    const event = toGeofenceEvent(trigger);
    if (deletedIds.has(event.id)) {
      return false;
    }
    pendingEvents.set(event.id, event);
    return true;
  }

  /** Loads pending events and destroys every other record, since each holds a position. */
  async function syncRecords(): Promise<void> {
    const records = (await BackgroundGeolocation.getLocations()) as Location[];
    for (const {uuid, geofence} of records) {
      const isPending = geofence ? addEvent(geofence) : false;
      if (!isPending) {
        // A record that cannot be destroyed must not block the events after it.
        await BackgroundGeolocation.destroyLocation(uuid).catch(recordError);
      }
    }
  }

  return {
    addEvent,

    async listEvents(): Promise<GeofenceEvent[]> {
      await syncRecords();
      return Array.from(pendingEvents.values()).sort(
        (a, b) => Date.parse(a.timestamp) - Date.parse(b.timestamp),
      );
    },

    async deleteEvents(ids: string[]): Promise<void> {
      for (const id of ids) {
        deletedIds.add(id);
        pendingEvents.delete(id);
      }
      await syncRecords();
    },
  };
}
