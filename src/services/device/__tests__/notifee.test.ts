import './mockNativeLibraries';
import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createInstantAlerts, createNotificationDisplay} from '../notifee';

const ARRIVAL = {
  id: 'arrival-1',
  title: '<b>Maya & co is at the gym',
  since: '2027-03-08T17:00:00.000Z',
};

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', '<b>Maya & co is at the gym'],
  ['android', '&lt;b>Maya &amp; co is at the gym'],
])('shows markup in a name as text on %s', async (platform, title) => {
  Platform.OS = platform;

  await createNotificationDisplay().showArrival(ARRIVAL);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'arrival-1',
    title,
  });
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports only presses from %s',
  async eventSource => {
    const handler = jest.fn();
    createNotificationDisplay().onPress(handler);
    const [emitEvent] = notifee[eventSource].mock.lastCall;

    await emitEvent({type: EventType.DISMISSED});
    await emitEvent({type: EventType.PRESS});

    expect(handler).toHaveBeenCalledTimes(1);
  },
);

test('instant alerts start a specialUse foreground service on Android', async () => {
  Platform.OS = 'android';

  await createInstantAlerts().start();

  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [0x40000000],
  });
});

test('instant alerts are unsupported on iOS', () => {
  Platform.OS = 'ios';

  expect(createInstantAlerts().isSupported).toBe(false);
});
