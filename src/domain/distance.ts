import type {Coordinate, PositionFix} from './types';

type Circle = Coordinate & {radiusM: number};

const EARTH_RADIUS_M = 6_371_000;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

export function isInside(position: Coordinate, circle: Circle): boolean {
  return getDistanceM(position, circle) <= circle.radiusM;
}

export function isCertainlyOutside(
  position: PositionFix,
  circle: Circle,
): boolean {
  return getDistanceM(position, circle) - position.accuracyM > circle.radiusM;
}
