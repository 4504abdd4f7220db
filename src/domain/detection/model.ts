import {HOUR_MS, MINUTE_MS} from '../rules';
import type {Gym, PositionFix, Visit} from '../types';

export const DWELL_MS = 3 * MINUTE_MS;
export const MAX_DWELL_RESTARTS = 5;
export const REENTRY_WINDOW_MS = 10 * MINUTE_MS;
export const REPEATED_ENTRY_WINDOW_MS = 3 * HOUR_MS;

export interface Dwell {
  startedAt: string;
  restartCount: number;
}

/** The device is inside a gym's region, as far as the events tell. */
export interface Presence {
  gymId: string;
  enteredAt: string;
  /** Null once the arrival is confirmed. */
  dwell: Dwell | null;
  /** The visit that an exit closes, if it is still open. */
  visitId: string | null;
}

export interface DetectionState {
  presences: Presence[];
  /** The last exit that closed a visit, which a re-entry can reopen. */
  lastExit: {gymId: string; visitId: string; exitedAt: string} | null;
  /** Events older than this have been processed. */
  lastEventAt: string | null;
  lastArrivalAt: string | null;
  /** Visits whose end was inferred, until the user confirms or corrects it. */
  estimatedVisitIds: string[];
}

export const INITIAL_DETECTION_STATE: DetectionState = {
  presences: [],
  lastExit: null,
  lastEventAt: null,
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
  /** True on foreground and background refresh, which also look for a missed exit. */
  isRefresh: boolean;
}

export type DetectionInput =
  | RegionEvent
  | PresenceCheck
  | {type: 'checkIn' | 'checkOut'; time: Date}
  | {type: 'geofenceChanged'; time: Date; gymId: string};
