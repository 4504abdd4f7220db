import type {Unsubscribe} from '../domain/emitter';
import type {Weekday} from '../domain/types';

export interface AppConfig {
  /** The server's origin, without a trailing slash. Invite links use it too. */
  apiUrl: string;
  supportEmail: string;
  appVersion: string;
}

export interface Clock {
  now(): Date;
  /** Returns the device's current IANA time zone name. */
  getTimeZone(): string;
  /**
   * Calls `callback` once, asynchronously, at or after `deadline`. A suspended
   * or terminated process misses it, so a deadline that matters is also stored.
   */
  setTimer(deadline: Date, callback: () => unknown): Unsubscribe;
}

export interface LocaleSettings {
  getFirstDayOfWeek(): Weekday;
  uses24HourClock(): boolean;
}

export interface AppLifecycle {
  isForeground(): boolean;
  onForegroundChange(handler: (isForeground: boolean) => unknown): Unsubscribe;
}

export interface NetworkMonitor {
  onConnectivityChange(handler: (isOnline: boolean) => unknown): Unsubscribe;
}

export interface BackgroundFetch {
  /** Runs `task` about every 15 minutes. Called once per process. */
  registerTask(task: () => Promise<void>): void;
  /** On Android, requests one extra run in place of an earlier request with this `reason`. */
  scheduleWakeUp(reason: 'dwell' | 'widget', delayMs: number): Promise<void>;
}

export interface Links {
  /** Resolves to the URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  onUrl(handler: (url: string) => void): Unsubscribe;
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
}

/** Both methods resolve when the share sheet closes, also without sharing. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
}

export interface CrashReporter {
  /** Reports a non-fatal error, without coordinates, tokens or e-mail addresses. */
  recordError(error: unknown): void;
}
