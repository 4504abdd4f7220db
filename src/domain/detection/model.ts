import {HOUR_MS, MINUTE_MS} from '../rules';
import type {Gym, PositionFix, Visit} from '../types';

export const DWELL_MS = 3 * MINUTE_MS;
export const MAX_DWELL_RESTARTS = 5;
export const REENTRY_WINDOW_MS = 10 * MINUTE_MS;
export const REPEATED_ENTRY_WINDOW_MS = 3 * HOUR_MS;
/** An upper bound on the distance by which the system enlarges a gym's region. */
export const REGION_MARGIN_M = 500;

interface Dwell {
  startedAt: string;
  restartCount: number;
}

/** The device is inside a gym's region, as far as the events tell. */
export interface Presence {
  gymId: string;
  /** Null once a position outside has ended the stay, so the next entry is not a repeat. */
  enteredAt: string | null;
  /** Null once the arrival is confirmed. */
  dwell: Dwell | null;
  /** The visit that an exit closes, if it is still open. */
  visitId: string | null;
}

export interface DetectionState {
  presences: Presence[];
  /** The last exit that closed a visit, which a re-entry can reopen. */
  lastExit: {gymId: string; visitId: string; exitedAt: string} | null;
  /** An event older than this is outdated. */
  lastEventAt: string | null;
  /** The last events read from the native store, which a terminated process may not have deleted. */
  processedEventIds: string[];
  lastArrivalAt: string | null;
  /** Visits whose end was inferred, until the user confirms or corrects it. */
  estimatedVisitIds: string[];
}

export const INITIAL_DETECTION_STATE: DetectionState = {
  presences: [],
  lastExit: null,
  lastEventAt: null,
  processedEventIds: [],
  lastArrivalAt: null,
  estimatedVisitIds: [],
};

/** What detection reads and changes. An unchanged visit keeps its identity. */
export interface DetectionModel extends DetectionState {
  visits: Visit[];
}

export interface DetectionContext {
  now: Date;
  timeZone: string;
  userId: string;
  gyms: readonly Gym[];
  createId(): string;
  /** Returns the same id for the same arrival, so a replay cannot upload a second visit. */
  getArrivalId(gymId: string, start: Date): string;
}

export interface RegionEvent {
  type: 'enter' | 'dwell' | 'exit';
  time: Date;
  gymId: string;
}

export interface PresenceCheck {
  type: 'check';
  time: Date;
  position: PositionFix | null;
}

export type DetectionInput =
  | RegionEvent
  | PresenceCheck
  | {type: 'checkIn' | 'checkOut'; time: Date}
  | {type: 'geofenceChanged'; time: Date; gymId: string};
