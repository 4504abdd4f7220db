import type {Visit} from '../api/schema.generated';

export type {
  ArrivalNotification,
  DiaryEntry,
  ErrorCode,
  Exercise,
  Follow,
  FriendStatus,
  Gym,
  GymInput,
  Passkey,
  Profile,
  StatusState,
  User,
  UserUpdate,
  Visit,
} from '../api/schema.generated';

/** A visit on the phone. With a `refusal`, the server refused it and it does not count. */
export type LocalVisit = Visit & {refusal?: {code: string; message: string}};

/** The diary editor's fields, exactly as typed. */
export interface DiaryFormValues {
  text: string;
  exercises: {name: string; sets: string; reps: string; weightKg: string}[];
}

export interface DiaryDraft {
  localDate: string;
  values: DiaryFormValues;
  /** `editing` is unsaved input. The others are saved input that the server did not keep. */
  origin: 'editing' | 'refused' | 'superseded';
}

export interface Coordinate {
  lat: number;
  lng: number;
}

export interface PositionFix extends Coordinate {
  accuracyM: number;
}

/** 0 is Sunday, as in date-fns. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** `denied` can still be requested; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export type PermissionName =
  'locationWhileUsing' | 'locationAlways' | 'notifications';

export interface PermissionState extends Record<
  PermissionName,
  PermissionStatus
> {
  isLocationPrecise: boolean;
  isLocationServiceEnabled: boolean;
}
