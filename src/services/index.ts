import type {ApiClient} from '../api/apiClient';
import type {LiveClient} from '../api/liveClient';
import type {Geofencing, Permissions, PositionProvider} from './location';
import type {
  InstantAlerts,
  NotificationDisplay,
  PushGateway,
} from './notifications';
import type {PasskeyAuthenticator} from './passkeys';
import type {KeyValueStorage, TokenStorage} from './storage';
import type {
  AppConfig,
  AppLifecycle,
  BackgroundFetch,
  Clock,
  CrashReporter,
  Links,
  LocaleSettings,
  NetworkMonitor,
  Sharing,
} from './system';
import type {NativeViews} from './views';
import type {HomeWidget} from './widget';

/** The clients of the app's own server, from `createServerServices`. */
export interface ServerServices {
  api: ApiClient;
  live: LiveClient;
  pushGateway: PushGateway;
}

/** Everything outside the process. The entry point passes it to `registerApp`. */
export interface Services extends ServerServices {
  backgroundFetch: BackgroundFetch;
  clock: Clock;
  config: AppConfig;
  crashReporter: CrashReporter;
  geofencing: Geofencing;
  instantAlerts: InstantAlerts;
  lifecycle: AppLifecycle;
  links: Links;
  locale: LocaleSettings;
  network: NetworkMonitor;
  notifications: NotificationDisplay;
  passkeys: PasskeyAuthenticator;
  permissions: Permissions;
  position: PositionProvider;
  sharing: Sharing;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  views: NativeViews;
  widget: HomeWidget;
}
