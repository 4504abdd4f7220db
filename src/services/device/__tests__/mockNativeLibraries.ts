// Importing this module mocks each native library that index.js loads. The
// mocked phone has every permission, and is in Berlin.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-background-geolocation', () => ({
  ...jest.requireActual('@transistorsoft/background-geolocation-types'),
  __esModule: true,
  default:
    require('./backgroundGeolocationMock').createBackgroundGeolocationMock(),
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  scheduleTask: jest.fn(),
}));
jest.mock('@notifee/react-native', () => ({
  ...require('@notifee/react-native/dist/types/Notification'),
  ...require('@notifee/react-native/dist/types/NotificationAndroid'),
  __esModule: true,
  default: {
    cancelDisplayedNotification: jest.fn(),
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    stopForegroundService: jest.fn(),
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'noAuthentication'},
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(() => 'DE'),
  getTimeZone: () => 'Europe/Berlin',
  uses24HourClock: () => true,
}));
jest.mock('react-native-config', () => ({SUPPORT_EMAIL: 'help@gym.test'}));
jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/cache'},
  FileSystem: {exists: async () => false},
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-passkey', () => ({
  Passkey: {create: jest.fn(), get: jest.fn(), isSupported: () => true},
}));
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));
