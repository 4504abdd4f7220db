import type {Gym, PermissionState} from './types';

export type LocationProblem =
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
