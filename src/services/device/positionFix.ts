import type {PositionFix} from '../../domain/types';

interface NativePosition {
  coords: {latitude: number; longitude: number; accuracy: number};
}

/** Returns null for a negative accuracy, which is how iOS marks an invalid position. */
export function toPositionFix({coords}: NativePosition): PositionFix | null {
  return coords.accuracy < 0
    ? null
    : {lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy};
}
