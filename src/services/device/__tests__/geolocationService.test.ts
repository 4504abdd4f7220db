import './mockNativeLibraries';
import Geolocation from 'react-native-geolocation-service';
import {getForegroundPosition} from '../geolocationService';

test.each([
  [12, {lat: 52.52, lng: 13.4, accuracyM: 12}],
  [-1, null],
])('a position with accuracy %i resolves to %j', async (accuracy, expected) => {
  Geolocation.getCurrentPosition.mockImplementation(onPosition =>
    onPosition({coords: {latitude: 52.52, longitude: 13.4, accuracy}}),
  );

  expect(await getForegroundPosition()).toEqual(expected);
});

test('a timeout resolves to null', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_onPosition, onError) =>
    onError({code: 3}),
  );

  expect(await getForegroundPosition()).toBeNull();
});
