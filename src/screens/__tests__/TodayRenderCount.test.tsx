import {screen} from '@testing-library/react-native';
import {startConnectedPhone} from '../../../test/support/connectedPhone';
import {renderApp} from '../../../test/support/renderApp';
import {startServer} from '../../../test/support/testPhone';
import AppText from '../../components/AppText';
import CardListItem from '../../components/CardListItem';
import RowContent from '../../components/RowContent';

// Each component keeps its behavior and records its renders.
jest.mock('../../components/AppText', () =>
  jest.fn(jest.requireActual('../../components/AppText').default),
);
jest.mock('../../components/CardListItem', () =>
  jest.fn(jest.requireActual('../../components/CardListItem').default),
);
jest.mock('../../components/RowContent', () =>
  jest.fn(jest.requireActual('../../components/RowContent').default),
);

// The navigator renders its bar again shortly after mounting, whatever the store does.
jest.mock('../../navigation/FloatingTabBar', () => () => null);

let server;
let phone;

function listRenderedValues(component, propName) {
  return component.mock.calls.map(([props]) => props[propName]);
}

beforeEach(async () => {
  server = await startServer();
  const sam = await server.createAccount('sam');
  await server.createFriend(sam, 'maya');
  await server.addFriends('sam', 199);
  await sam.addVisit('2027-03-08T17:40:00+01:00', null);
  phone = await startConnectedPhone(server, sam);
  renderApp(phone);
  await screen.findByText('20:00');
  jest.clearAllMocks();
});

describe('with 200 friends', () => {
  test('an arrival renders the content of one row', async () => {
    await server.simulateArrival('maya');

    await screen.findByLabelText('Maya, At the gym since 18:00, 0 min');
    expect(listRenderedValues(RowContent, 'title')).toEqual(['Maya']);
    // The former first row only loses its rounded corners.
    expect(listRenderedValues(CardListItem, 'isFirst')).toEqual([true, false]);
  });

  test.each([
    {seconds: 1, timerText: '20:01'},
    {seconds: 15, timerText: '20:15'},
  ])(
    'a tick after $seconds s renders only the timer',
    async ({seconds, timerText}) => {
      await phone.advanceClock(seconds / 60);

      await screen.findByText(timerText);
      expect(new Set(listRenderedValues(AppText, 'children'))).toEqual(
        new Set([timerText, 'this visit']),
      );
      expect(CardListItem).not.toHaveBeenCalled();
    },
  );
});
