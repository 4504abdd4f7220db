import type {Gym, PermissionName, PermissionState} from './types';

type LocationProblem =
  | 'locationServiceOff'
  | 'locationDenied'
  | 'alwaysDenied'
  | 'approximateLocation';

export type AutoRecordStatus =
  'on' | 'noGym' | 'gymsSwitchedOff' | LocationProblem;

/** Returns the first system setting that keeps geofences from working. */
export function findLocationProblem(
  permissions: PermissionState,
): LocationProblem | null {
  if (!permissions.isLocationServiceEnabled) {
    return 'locationServiceOff';
  }
  if (permissions.locationWhileUsing !== 'granted') {
    return 'locationDenied';
  }
  if (permissions.locationAlways !== 'granted') {
    return 'alwaysDenied';
  }
  return permissions.isLocationPrecise ? null : 'approximateLocation';
}

export function getAutoRecordStatus(
  gyms: readonly Gym[],
  permissions: PermissionState,
): AutoRecordStatus {
  if (gyms.length > 0 && gyms.every(gym => !gym.autoRecord)) {
    return 'gymsSwitchedOff';
  }
  return (
    findLocationProblem(permissions) ?? (gyms.length === 0 ? 'noGym' : 'on')
  );
}

/** Returns the location permission to prompt for next, or null if no prompt can help. */
export function findNextLocationPrompt({
  isLocationServiceEnabled,
  locationWhileUsing,
  locationAlways,
}: PermissionState): PermissionName | null {
  if (!isLocationServiceEnabled || locationWhileUsing === 'blocked') {
    return null;
  }
  if (locationWhileUsing === 'denied') {
    return 'locationWhileUsing';
  }
  return locationAlways === 'denied' ? 'locationAlways' : null;
}

/** Returns the permission to prompt for next: location first, then notifications. */
export function findNextPrompt(
  permissions: PermissionState,
): PermissionName | null {
  return (
    findNextLocationPrompt(permissions) ??
    (permissions.notifications === 'denied' ? 'notifications' : null)
  );
}
