import type {Unsubscribe} from '../domain/emitter';
import type {ArrivalNotification} from '../domain/types';

/** Delivers arrival notifications at least once; the receiver removes duplicates. */
export interface PushGateway {
  register(pushToken: string): Promise<void>;
  unregister(): Promise<void>;
  onMessage(
    handler: (notification: ArrivalNotification) => Promise<void>,
  ): Unsubscribe;
  /** Delivers the notifications that were sent while the app had no connection. */
  pollMessages(): Promise<void>;
}

export interface NotificationDisplay {
  showArrival(notification: ArrivalNotification): Promise<void>;
  cancelArrivals(notificationIds: string[]): Promise<void>;
  /** Reports a tap on a notification while the process is running. */
  onPress(handler: () => void): Unsubscribe;
}

/** The Android foreground service that keeps the process, and so `/live`, running. */
export interface InstantAlerts {
  isSupported: boolean;
  /** Idempotent. Android allows this only while the app is in the foreground. */
  start(): Promise<void>;
  stop(): Promise<void>;
}
