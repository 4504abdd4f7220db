import {expect, test} from 'vitest';
import {getOutcome} from './support/client.ts';
import {RECORD_ID} from './support/fixtures.ts';
import {
  startWithFriends,
  startWithStrangers,
  startWithUser,
} from './support/testServer.ts';

test('a search ignores spaces, case and a leading @', async () => {
  const {ada, ben} = await startWithStrangers();

  expect(await ada.getBody('/handles/%20@Ben%20')).toEqual({
    id: ben.id,
    handle: 'ben',
    displayName: 'Ben Cole',
    initials: 'BC',
  });
});

test.each(['be', 'b_n', 'b%25'])(
  'a search for %s does not match "ben"',
  async handle => {
    const {ada} = await startWithStrangers();

    expect(getOutcome(await ada.get(`/handles/${handle}`))).toBe(
      '404 not_found',
    );
  },
);

test('a follow appears in the lists of both users', async () => {
  const {ada, ben} = await startWithStrangers();

  await ada.put(`/follows/${ben.id}`, {});

  expect(await ada.getItems('/follows')).toMatchObject([
    {handle: 'ben', isFollowing: true, isFollower: false, notify: true},
  ]);
  expect(await ben.getItems('/follows')).toMatchObject([
    {handle: 'ada', isFollowing: false, isFollower: true, notify: false},
  ]);
});

test('a repeated follow keeps the stored notify', async () => {
  const {ada, ben} = await startWithFriends();
  await ada.put(`/follows/${ben.id}`, {notify: false});

  const {body} = await ada.put(`/follows/${ben.id}`, {});

  expect(body).toMatchObject({isFollower: true, notify: false});
});

test('unfollowing keeps the opposite follow', async () => {
  const {ada, ben} = await startWithFriends();

  await ada.delete(`/follows/${ben.id}`);

  expect(await ada.getItems('/follows')).toMatchObject([
    {isFollowing: false, isFollower: true},
  ]);
});

test.each([
  ['/follows', {}],
  ['/blocks', undefined],
])('%s requires another existing user', async (path, body) => {
  const {ada} = await startWithUser();

  expect(getOutcome(await ada.put(`${path}/${ada.id}`, body))).toBe(
    '400 self_reference',
  );
  expect(getOutcome(await ada.put(`${path}/${RECORD_ID}`, body))).toBe(
    '404 not_found',
  );
});

test('following requires a finished profile', async () => {
  const {server, ada} = await startWithUser();
  const newUser = await server.signIn('nora');

  expect(getOutcome(await newUser.put(`/follows/${ada.id}`, {}))).toBe(
    '409 profile_incomplete',
  );
});

test('the limit of 200 refuses a new follow but not a change of notify', async () => {
  const {server, ada, ben} = await startWithFriends();
  const cleo = await server.createUser('cleo');
  await server.post('/dev/users/ada/friends', {count: 199}).expect(204);

  expect(getOutcome(await ada.put(`/follows/${cleo.id}`, {}))).toBe(
    '409 follow_limit_reached',
  );
  expect(getOutcome(await ada.put(`/follows/${ben.id}`, {notify: false}))).toBe(
    '200',
  );
});

test('after a block, each user looks like an unknown handle to the other', async () => {
  const {ada, ben} = await startWithFriends();

  await ada.put(`/blocks/${ben.id}`);

  const responses = await Promise.all([
    ben.get('/handles/unknown'),
    ben.get('/handles/ada'),
    ada.get('/handles/ben'),
    ben.put(`/follows/${ada.id}`, {}),
    ada.put(`/follows/${ben.id}`, {}),
  ]);
  expect(responses.map(response => response.body)).toEqual(
    Array(5).fill({code: 'not_found', message: 'User not found'}),
  );
});

test('only the blocker sees a block', async () => {
  const {ada, ben} = await startWithFriends();

  await ada.put(`/blocks/${ben.id}`);

  expect(await ada.getItems('/blocks')).toMatchObject([{handle: 'ben'}]);
  expect(await ben.getItems('/blocks')).toEqual([]);
});

test('the blocked user cannot remove the block', async () => {
  const {ada, ben} = await startWithFriends();
  await ada.put(`/blocks/${ben.id}`);

  await ben.delete(`/blocks/${ada.id}`);

  expect(await ada.getItems('/blocks')).toHaveLength(1);
});

test('unblocking makes a user searchable and restores no follow', async () => {
  const {ada, ben} = await startWithFriends();
  await ada.put(`/blocks/${ben.id}`);

  await ada.delete(`/blocks/${ben.id}`);

  expect(getOutcome(await ada.get('/handles/ben'))).toBe('200');
  expect(await ada.getItems('/follows')).toEqual([]);
});

test('a paused user stays mutual and still sees friends', async () => {
  const {ada, ben} = await startWithFriends();

  await ben.put('/me', {sharingPaused: true});

  expect(await ada.getItems('/follows')).toMatchObject([
    {isFollowing: true, isFollower: true},
  ]);
  expect(await ben.getItems('/friends/status')).toMatchObject([
    {displayName: 'Ada Berg'},
  ]);
});
