import {createFakePushGateway} from '../../dev/fakes/fakePushGateway';
import {startServer, startSignedInPhone} from '../support/testPhone';
import {TIME_ZONE} from '../support/testServer';

function createPayload(senderId, since = '2027-03-08T18:00:00+01:00') {
  return {
    id: `${senderId}:${since}`,
    senderId,
    title: 'Maya is at the gym',
    since,
  };
}

test.each([
  {
    senderId: 'maya',
    userId: 'sam',
    since: '2027-03-08T23:59:00+01:00',
    expectedCount: 1,
  },
  {
    senderId: 'maya',
    userId: 'sam',
    since: '2027-03-09T00:01:00+01:00',
    expectedCount: 2,
  },
  {
    senderId: 'maya',
    userId: 'leo',
    since: '2027-03-08T18:00:00+01:00',
    expectedCount: 2,
  },
  {
    senderId: 'sam',
    userId: 'maya',
    since: '2027-03-08T18:00:00+01:00',
    expectedCount: 2,
  },
])(
  'records $expectedCount after a second send from $senderId to $userId at $since',
  ({senderId, userId, since, expectedCount}) => {
    const gateway = createFakePushGateway('sam', TIME_ZONE);
    gateway.send('sam', createPayload('maya', '2027-03-08T18:00:00+01:00'));

    gateway.send(userId, createPayload(senderId, since));

    expect(gateway.listSends()).toHaveLength(expectedCount);
  },
);

describe('pollMessages', () => {
  let gateway;
  let handleMessage;

  beforeEach(async () => {
    gateway = createFakePushGateway('sam', TIME_ZONE);
    handleMessage = jest.fn();
    gateway.onMessage(handleMessage);
    await gateway.register('push-token');
  });

  test('delivers only the recipient’s pushes', async () => {
    gateway.send('sam', createPayload('maya'));
    gateway.send('nora', createPayload('leo'));

    await gateway.pollMessages();

    expect(handleMessage.mock.calls).toMatchObject([[{senderId: 'maya'}]]);
  });

  test('delivers nothing after unregister', async () => {
    gateway.send('sam', createPayload('maya'));
    await gateway.unregister();

    await gateway.pollMessages();

    expect(handleMessage).not.toHaveBeenCalled();
  });
});

test('replaces the production gateway in the app', async () => {
  const server = await startServer();
  const sam = await server.createAccount('sam');
  const maya = await server.createFriend(sam, 'maya');
  const pushGateway = createFakePushGateway(sam.id, TIME_ZONE);
  const phone = await startSignedInPhone(server, sam, {
    services: {pushGateway},
  });
  await server.simulateArrival('maya');

  pushGateway.send(sam.id, createPayload(maya.id));
  await pushGateway.pollMessages();

  expect(phone.notifications.listShownTitles()).toEqual(['Maya is at the gym']);
});
