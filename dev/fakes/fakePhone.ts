import {version as appVersion} from '../../package.json';
import type {Weekday} from '../../src/domain/types';
import type {Services} from '../../src/services';
import type {DeviceMemory} from './deviceMemory';
import {createFakeClock, type FakeClockOptions} from './fakeClock';
import FakeGradient from './FakeGradient';
import FakeGymMap from './FakeGymMap';
import {createFakeLocation} from './fakeLocation';
import {createFakeNetwork} from './fakeNetwork';
import {
  createFakeInstantAlerts,
  createFakeNotifications,
} from './fakeNotifications';
import {createUnsupportedPasskeys} from './fakePasskeys';
import {createFakePermissions} from './fakePermissions';
import {createFakeStorage, createFakeTokenStorage} from './fakeStorage';
import {
  createFakeBackgroundFetch,
  createFakeCrashReporter,
  createFakeLifecycle,
  createFakeLinks,
  createFakeSharing,
} from './fakeSystem';
import FakeTimePicker from './FakeTimePicker';
import {createFakeWidget} from './fakeWidget';

export interface FakePhoneOptions extends FakeClockOptions {
  apiUrl: string;
  memory: DeviceMemory;
  isForeground?: boolean;
  initialUrl?: string | null;
  firstDayOfWeek?: Weekday;
  uses24HourClock?: boolean;
  /** True on Android, false on iOS. */
  supportsInstantAlerts?: boolean;
}

export type FakePhone = ReturnType<typeof createFakePhone>;

/** Returns `Services` in which each fake also has the methods that control or inspect it. */
export function createFakePhone({
  apiUrl,
  memory,
  isForeground = true,
  initialUrl = null,
  firstDayOfWeek = 1,
  uses24HourClock = true,
  supportsInstantAlerts = true,
  ...clockOptions
}: FakePhoneOptions) {
  const clock = createFakeClock(clockOptions);
  const {geofencing, position, ...location} = createFakeLocation(memory, clock);
  const {serverServices, ...network} = createFakeNetwork(memory, apiUrl);

  const services = {
    ...serverServices,
    backgroundFetch: createFakeBackgroundFetch(),
    clock,
    config: {apiUrl, supportEmail: 'support@example.com', appVersion},
    crashReporter: createFakeCrashReporter(),
    geofencing,
    instantAlerts: createFakeInstantAlerts(supportsInstantAlerts),
    lifecycle: createFakeLifecycle(isForeground),
    links: createFakeLinks(initialUrl),
    locale: {
      getFirstDayOfWeek: () => firstDayOfWeek,
      uses24HourClock: () => uses24HourClock,
    },
    network,
    notifications: createFakeNotifications(memory),
    passkeys: createUnsupportedPasskeys(),
    permissions: createFakePermissions(memory),
    position,
    sharing: createFakeSharing(),
    storage: createFakeStorage(memory),
    tokenStorage: createFakeTokenStorage(memory),
    views: {
      Gradient: FakeGradient,
      GymMap: FakeGymMap,
      TimePicker: FakeTimePicker,
    },
    widget: createFakeWidget(memory),
  } satisfies Services;

  return {...services, location};
}
