import {expect, test} from 'vitest';
import {FakePushGateway} from '../dev/FakePushGateway.ts';
import {putGym, putPushToken, putVisit, RECORD_ID} from './support/fixtures.ts';
import {connectLive} from './support/liveClient.ts';
import {startWithFriends, startWithStrangers} from './support/testServer.ts';

const FLAG_NAMES = [
  'viewerFollows',
  'ownerFollows',
  'viewerBlocks',
  'ownerBlocks',
  'ownerPaused',
  'notify',
  'notifyMaster',
];

const FLAG_COMBINATIONS = FLAG_NAMES.reduce<string[][]>(
  (combinations, name) =>
    combinations.flatMap(flags => [flags, [...flags, name]]),
  [[]],
);

// Every other combination gives no status and no notification.
const VISIBLE_COMBINATIONS = {
  'viewerFollows ownerFollows': {statusCount: 1, notificationCount: 0},
  'viewerFollows ownerFollows notify': {statusCount: 1, notificationCount: 0},
  'viewerFollows ownerFollows notifyMaster': {
    statusCount: 1,
    notificationCount: 0,
  },
  'viewerFollows ownerFollows notify notifyMaster': {
    statusCount: 1,
    notificationCount: 1,
  },
};

async function applyFlags(viewer, owner, flags: string[]) {
  const requestsByFlag = {
    viewerFollows: () =>
      viewer.put(`/follows/${owner.id}`, {notify: flags.includes('notify')}),
    ownerFollows: () => owner.put(`/follows/${viewer.id}`, {}),
    viewerBlocks: () => viewer.put(`/blocks/${owner.id}`),
    ownerBlocks: () => owner.put(`/blocks/${viewer.id}`),
    ownerPaused: () => owner.put('/me', {sharingPaused: true}),
  };
  await viewer.put('/me', {notifyMaster: flags.includes('notifyMaster')});
  for (const flag of flags) {
    await requestsByFlag[flag]?.().expect(200);
  }
}

test.for(FLAG_COMBINATIONS.map(flags => [flags]))(
  'an arrival obeys %j on REST, /live and push',
  async ([flags]) => {
    const pushGateway = new FakePushGateway();
    const {ada: viewer, ben: owner} = await startWithStrangers({
      overrides: {pushGateway},
    });
    await applyFlags(viewer, owner, flags);
    const live = await connectLive(viewer);

    await putVisit(owner, '19:57', null).expect(200);

    const {statusCount = 0, notificationCount = 0} =
      VISIBLE_COMBINATIONS[flags.join(' ')] ?? {};
    expect(await viewer.getItems('/friends/status')).toHaveLength(statusCount);
    expect(live.snapshot.items).toHaveLength(statusCount);
    expect(await live.takeMessages()).toHaveLength(statusCount);
    expect(await viewer.getItems('/notifications')).toHaveLength(
      notificationCount,
    );
    expect(pushGateway.sends).toHaveLength(notificationCount);
  },
);

test('no payload to a friend holds a coordinate, gym, time zone or e-mail address', async () => {
  const {ada, ben} = await startWithFriends();
  await putPushToken(ada);
  const live = await connectLive(ada);
  await putGym(ben, {id: RECORD_ID, name: 'Harbor', lat: 53.5436, lng: 9.9885});

  await putVisit(ben, '19:57', null, {gymId: RECORD_ID});

  const paths = [
    '/friends/status',
    '/notifications',
    '/follows',
    '/handles/ben',
    '/account/export',
  ];
  const payloads = JSON.stringify([
    live.snapshot,
    await live.takeMessages(),
    await Promise.all(paths.map(ada.getBody)),
  ]);
  expect(payloads).toContain('Ben Cole is at the gym');
  expect(payloads).not.toMatch(
    new RegExp(`53\\.5436|9\\.9885|Harbor|${RECORD_ID}|Berlin|ben@`),
  );
});
