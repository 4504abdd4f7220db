import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Event,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createEmitter} from '../../domain/emitter';
import {lightTheme} from '../../theme';
import type {InstantAlerts, NotificationDisplay} from '../notifications';
import {NOTIFICATION_ICON} from './identifiers';

const ANDROID_DEFAULTS = {
  smallIcon: NOTIFICATION_ICON,
  color: lightTheme.colors.primary,
  // Without a press action, a tap does not open the app.
  pressAction: {id: 'default'},
};

export function createNotificationDisplay(): NotificationDisplay {
  const presses = createEmitter();

  async function handleEvent({type}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      await presses.emit();
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async showArrival({id, title, since}) {
      const channel = {
        id: 'arrivals',
        name: 'Friends at the gym',
        importance: AndroidImportance.HIGH,
        sound: 'default',
      };
      await notifee.createChannel(channel);
      await notifee.displayNotification({
        id,
        // Android renders the title as HTML, and it holds a user's name.
        title: Platform.OS === 'android' ? escapeHtml(title) : title,
        android: {
          ...ANDROID_DEFAULTS,
          channelId: channel.id,
          timestamp: Date.parse(since),
          showTimestamp: true,
          onlyAlertOnce: true,
        },
        ios: {sound: 'default', threadId: channel.id},
      });
    },

    async cancelArrivals(notificationIds) {
      await Promise.all(
        notificationIds.map(id => notifee.cancelDisplayedNotification(id)),
      );
    },

    onPress: presses.subscribe,
  };
}

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

export function createInstantAlerts(): InstantAlerts {
  if (Platform.OS !== 'android') {
    return {isSupported: false, start: async () => {}, stop: async () => {}};
  }
  // The service runs, and keeps JavaScript timers running, while this promise is pending.
  notifee.registerForegroundService(() => new Promise(() => {}));

  return {
    isSupported: true,

    async start() {
      const channelId = await notifee.createChannel({
        id: 'instant-alerts',
        name: 'Instant alerts',
        importance: AndroidImportance.LOW,
        badge: false,
        vibration: false,
      });
      // Displaying the same id again updates the running service's notification.
      await notifee.displayNotification({
        id: channelId,
        title: 'Instant alerts are on',
        body: 'You’ll know as soon as a friend gets to the gym.',
        android: {
          ...ANDROID_DEFAULTS,
          channelId,
          ongoing: true,
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
          ],
        },
      });
    },

    stop: () => notifee.stopForegroundService(),
  };
}
