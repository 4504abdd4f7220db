import './mockNativeLibraries';
import {Linking, Platform} from 'react-native';
import * as library from 'react-native-permissions';
import {createPermissions} from '../permissions';

/** `statuses` is keyed by the last part of a permission's name; the default is `denied`. */
function createAdapter(platform, statuses) {
  Platform.OS = platform;
  jest.clearAllMocks();
  const getStatus = name => statuses[name.split('.').pop()] ?? 'denied';
  library.check.mockImplementation(async name => getStatus(name));
  library.request.mockImplementation(async name => getStatus(name));
  library.requestMultiple.mockImplementation(async names =>
    Object.fromEntries(names.map(name => [name, getStatus(name)])),
  );
  return createPermissions({isServiceEnabled: async () => true});
}

test('coarse location alone is granted but approximate on Android', async () => {
  const adapter = createAdapter('android', {ACCESS_COARSE_LOCATION: 'granted'});

  expect(await adapter.checkPermissions()).toMatchObject({
    locationWhileUsing: 'granted',
    locationAlways: 'denied',
    isLocationPrecise: false,
  });
});

test.each(['granted', 'denied'])(
  'before Android 10 "always" is %s when the foreground permission is',
  async status => {
    const adapter = createAdapter('android', {
      ACCESS_FINE_LOCATION: status,
      ACCESS_BACKGROUND_LOCATION: 'unavailable',
    });

    expect((await adapter.checkPermissions()).locationAlways).toBe(status);
  },
);

test.each([
  ['full', true],
  ['reduced', false],
])('iOS accuracy %s gives isLocationPrecise %s', async (accuracy, expected) => {
  const adapter = createAdapter('ios', {LOCATION_WHEN_IN_USE: 'granted'});
  library.checkLocationAccuracy.mockResolvedValue(accuracy);

  expect((await adapter.checkPermissions()).isLocationPrecise).toBe(expected);
});

test('does not read the iOS accuracy without a location permission', async () => {
  await createAdapter('ios', {}).checkPermissions();

  expect(library.checkLocationAccuracy).not.toHaveBeenCalled();
});

test('does not request "always" after "while using" is refused', async () => {
  const adapter = createAdapter('ios', {LOCATION_WHEN_IN_USE: 'blocked'});

  expect(await adapter.requestPermission('locationAlways')).toBe('blocked');
  expect(library.request).not.toHaveBeenCalled();
});

test.each([
  ['ios', {LOCATION_WHEN_IN_USE: 'granted', LOCATION_ALWAYS: 'blocked'}],
  [
    'android',
    {ACCESS_FINE_LOCATION: 'granted', ACCESS_BACKGROUND_LOCATION: 'blocked'},
  ],
])('reports a declined upgrade to "always" on %s', async (os, statuses) => {
  const adapter = createAdapter(os, statuses);

  expect(await adapter.requestPermission('locationAlways')).toBe('blocked');
});

test.each([
  ['android', 'blocked'],
  ['ios', 'denied'],
])(
  'on %s a check that says denied after a blocked request gives %s',
  async (platform, expected) => {
    const statuses = {
      ACCESS_FINE_LOCATION: 'blocked',
      ACCESS_COARSE_LOCATION: 'blocked',
      LOCATION_WHEN_IN_USE: 'blocked',
    };
    const adapter = createAdapter(platform, statuses);
    await adapter.requestPermission('locationWhileUsing');

    library.check.mockResolvedValue('denied');

    expect((await adapter.checkPermissions()).locationWhileUsing).toBe(
      expected,
    );
  },
);

test('opens the location services page on Android', async () => {
  await createAdapter('android', {}).openSettings('locationServices');

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});
