import {GRANTED_PERMISSIONS} from '../../../dev/fakes/fakePermissions';
import {findNextPrompt, getAutoRecordStatus} from '../autoRecord';

describe('getAutoRecordStatus', () => {
  test.each([
    ['on', {}],
    ['on', {notifications: 'blocked'}],
    ['approximateLocation', {isLocationPrecise: false}],
    ['alwaysDenied', {locationAlways: 'blocked', isLocationPrecise: false}],
    [
      'locationDenied',
      {locationWhileUsing: 'denied', locationAlways: 'denied'},
    ],
    [
      'locationServiceOff',
      {isLocationServiceEnabled: false, locationWhileUsing: 'denied'},
    ],
  ])('is %s with %j', (expected, overrides) => {
    const permissions = {...GRANTED_PERMISSIONS, ...overrides};

    expect(getAutoRecordStatus([{autoRecord: true}], permissions)).toBe(
      expected,
    );
  });

  test('is noGym without a gym', () => {
    expect(getAutoRecordStatus([], GRANTED_PERMISSIONS)).toBe('noGym');
  });

  test('is on while one of two gyms records', () => {
    const gyms = [{autoRecord: false}, {autoRecord: true}];

    expect(getAutoRecordStatus(gyms, GRANTED_PERMISSIONS)).toBe('on');
  });

  test('ignores a missing permission when every gym is switched off', () => {
    const permissions = {...GRANTED_PERMISSIONS, locationAlways: 'blocked'};

    expect(getAutoRecordStatus([{autoRecord: false}], permissions)).toBe(
      'gymsSwitchedOff',
    );
  });
});

describe('findNextPrompt', () => {
  test.each([
    [
      'locationWhileUsing',
      {locationWhileUsing: 'denied', locationAlways: 'denied'},
    ],
    ['locationAlways', {locationAlways: 'denied', notifications: 'denied'}],
    ['notifications', {locationAlways: 'blocked', notifications: 'denied'}],
    [null, {locationWhileUsing: 'blocked', locationAlways: 'denied'}],
    [null, {isLocationServiceEnabled: false, locationAlways: 'denied'}],
    [null, {}],
  ])('is %s with %j', (expected, overrides) => {
    expect(findNextPrompt({...GRANTED_PERMISSIONS, ...overrides})).toBe(
      expected,
    );
  });
});
