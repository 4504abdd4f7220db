import {expect, test} from 'vitest';
import {addLocalDays} from '../src/rules/localTime.ts';
import {createClient} from './support/client.ts';
import {toTimestamp} from './support/fixtures.ts';
import {connectLive} from './support/liveClient.ts';
import {spawnEntryPoint} from './support/processes.ts';
import {startTestServer, startWithUser} from './support/testServer.ts';

async function signInToDemo(time: string) {
  const server = await startTestServer({
    demoData: true,
    now: new Date(toTimestamp(time)),
  });
  return server.signIn('sam');
}

test.each(['00:05', '12:00', '23:55'])(
  'at %s the demo has friends in every state and no notification',
  async time => {
    const sam = await signInToDemo(time);

    const statuses = await sam.getItems('/friends/status');

    expect(
      statuses.map(
        status =>
          `${status.displayName} ${status.state} ${status.minutesToday}`,
      ),
    ).toEqual([
      'Maya Chen atGym 12',
      'Leo Martins atGym 48',
      'Aiko Sato visited 75',
      'Noah Berg visited 40',
      'Priya Nair none 0',
      'Tom Okafor none 0',
    ]);
    expect(await sam.getItems('/notifications')).toEqual([]);
  },
);

test('the demo history has a current streak of 3 and a longest of 9', async () => {
  const sam = await signInToDemo('12:00');

  const visitDates = (await sam.getItems('/visits')).map(
    visit => visit.localDate,
  );

  const dates = Array.from({length: 160}, (_value, daysAgo) =>
    addLocalDays('2027-03-08', -daysAgo),
  );
  const attendance = dates
    .map(date => (visitDates.includes(date) ? 'x' : '.'))
    .join('');
  expect(attendance.slice(0, 5)).toBe('.xxx.');
  expect(Math.max(...attendance.split('.').map(streak => streak.length))).toBe(
    9,
  );
});

test.each([
  ['20:00', {state: 'discarded', minutes: 0}],
  ['20:45', {state: 'closed', minutes: 45}],
])(
  'a simulated arrival at 20:00 and departure at %s give %j',
  async (time, expected) => {
    const {server, ada} = await startWithUser();

    await server.post('/dev/users/ada/arrival').expect(204);
    await server.put('/dev/clock', {now: toTimestamp(time)});
    await server.post('/dev/users/ada/departure').expect(204);

    expect(await ada.getItems('/visits')).toMatchObject([expected]);
  },
);

test('a simulated restart drops sockets and accepts new ones', async () => {
  const {server, ada} = await startWithUser();
  const live = await connectLive(ada);

  await server.post('/dev/restart').expect(204);

  expect(await live.closeCode).toBe(1001);
  expect((await connectLive(ada)).snapshot).toEqual({
    type: 'snapshot',
    items: [],
  });
});

test('the test host creates instances with separate clocks', async () => {
  const {firstLine: hostUrl} = await spawnEntryPoint('dev/testHost.ts', {
    PORT: '0',
  });
  const host = createClient(hostUrl);

  const first = await host.post('/instances', {
    now: toTimestamp('08:00'),
    isClockFrozen: true,
  });
  const second = await host.post('/instances', {now: toTimestamp('09:00')});
  await host.delete(`/instances/${second.body.id}`).expect(204);

  expect(await createClient(first.body.url).getBody('/dev/clock')).toEqual({
    now: toTimestamp('08:00'),
  });
});
