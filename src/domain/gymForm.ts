import * as v from 'valibot';
import {
  DEFAULT_RADIUS_M,
  MAX_GYM_NAME_LENGTH,
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  normalizeName,
} from './rules';
import type {Coordinate, Gym, GymInput, PositionFix} from './types';

export const RADIUS_STEP_M = 10;
export const MISSING_GYM_NAME_MESSAGE = 'Give your gym a name.';

export const gymFormSchema = v.object({
  name: v.pipe(
    v.string(),
    v.transform(normalizeName),
    v.nonEmpty(MISSING_GYM_NAME_MESSAGE),
    v.maxCodePoints(
      MAX_GYM_NAME_LENGTH,
      `Use ${MAX_GYM_NAME_LENGTH} characters or fewer.`,
    ),
  ),
  /** Null until the user chooses a position. */
  pin: v.nullable(v.object({lat: v.number(), lng: v.number()})),
  radiusM: v.number(),
  autoRecord: v.boolean(),
});

export type GymFormValues = v.InferOutput<typeof gymFormSchema>;

export function toGymFormValues(gym: Gym | undefined): GymFormValues {
  if (gym === undefined) {
    return {name: '', pin: null, radiusM: DEFAULT_RADIUS_M, autoRecord: true};
  }
  const {name, lat, lng, radiusM, autoRecord} = gym;
  return {name, pin: {lat, lng}, radiusM, autoRecord};
}

export function toGymInput(
  {name, radiusM, autoRecord}: GymFormValues,
  {lat, lng}: Coordinate,
): GymInput {
  return {name, lat, lng, radiusM, autoRecord};
}

/** Rounds `radiusM` to the nearest step within the allowed range. */
export function roundRadius(radiusM: number): number {
  const roundedM = Math.round(radiusM / RADIUS_STEP_M) * RADIUS_STEP_M;
  return Math.min(Math.max(roundedM, MIN_RADIUS_M), MAX_RADIUS_M);
}

/** A default circle around a less accurate fix may not contain the gym. */
export function isAccurateFix({accuracyM}: PositionFix): boolean {
  return accuracyM <= DEFAULT_RADIUS_M;
}
