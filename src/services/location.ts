import type {Unsubscribe} from '../domain/emitter';
import type {
  Coordinate,
  PermissionName,
  PermissionState,
  PermissionStatus,
  PositionFix,
} from '../domain/types';

export interface Geofence extends Coordinate {
  gymId: string;
  radiusM: number;
}

export interface GeofenceEvent {
  id: string;
  gymId: string;
  /** Android also reports `dwell`, after 3 minutes inside. */
  action: 'enter' | 'exit' | 'dwell';
  timestamp: string;
}

/** Region monitoring. Events stay in a native store until the app deletes them. */
export interface Geofencing {
  /** Runs `task` after each new stored event, also with no screen. Called once per process. */
  registerTask(task: () => Promise<void>): void;
  listEvents(): Promise<GeofenceEvent[]>;
  deleteEvents(ids: string[]): Promise<void>;
  listGeofences(): Promise<Geofence[]>;
  /** Adds or replaces a geofence. Reports an entry if the device is inside it. */
  addGeofence(geofence: Geofence): Promise<void>;
  removeGeofence(gymId: string): Promise<void>;
  /** Idempotent. Enabling requires the `locationAlways` permission. */
  setMonitoringEnabled(isEnabled: boolean): Promise<void>;
  /** Idempotent. While enabled, iOS does not suspend the process, so the dwell timer fires. */
  setKeepAliveEnabled(isEnabled: boolean): Promise<void>;
}

/** Both methods require a location permission, and resolve to null when there is no fix in time. */
export interface PositionProvider {
  getForegroundPosition(): Promise<PositionFix | null>;
  getBackgroundPosition(): Promise<PositionFix | null>;
}

export interface Permissions {
  /** Never prompts. On Android a permission is known to be blocked only after a request. */
  checkPermissions(): Promise<PermissionState>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Reports a change of location permission or location services. */
  onLocationAccessChange(handler: () => Promise<void>): Unsubscribe;
  openSettings(page: 'app' | 'locationServices'): Promise<void>;
}
