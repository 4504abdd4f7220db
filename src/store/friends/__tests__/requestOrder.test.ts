import {SUSPENDED_PHONE} from '../../../../test/support/connectedPhone';
import {deferNextResult} from '../../../../test/support/deferResult';
import {
  startServer,
  startSignedInPhone,
} from '../../../../test/support/testPhone';
import {selectFollows} from '../followsSlice';
import {blockUser, refreshFollows} from '../followThunks';
import {selectFriendStatuses} from '../friendStatusesSlice';
import {refreshFriendStatuses} from '../friendStatusThunks';

let server;
let maya;
let phone;

beforeEach(async () => {
  server = await startServer();
  const sam = await server.createAccount('sam');
  maya = await server.createFriend(sam, 'maya');
  phone = await startSignedInPhone(server, sam, SUSPENDED_PHONE);
});

test('a follow list read before a block does not restore the blocked user', async () => {
  const response = deferNextResult(phone.api, 'listFollows');
  const refresh = phone.dispatch(refreshFollows());
  await response.completion;
  jest.spyOn(phone.api, 'putBlock').mockResolvedValue(maya);

  const block = phone.dispatch(blockUser(maya.id));
  setImmediate(response.releaseResult);
  await Promise.all([refresh, block]);

  expect(phone.select(selectFollows)).toEqual([]);
});

test('a status list read before a block does not restore the blocked user', async () => {
  const response = deferNextResult(phone.api, 'listFriendStatuses');
  const refresh = phone.dispatch(refreshFriendStatuses());
  await response.completion;

  await phone.dispatch(blockUser(maya.id));
  response.releaseResult();
  await refresh;

  expect(phone.select(selectFriendStatuses)).toEqual([]);
});

test('the later of two overlapping status refreshes wins', async () => {
  const response = deferNextResult(phone.api, 'listFriendStatuses');
  const earlierRefresh = phone.dispatch(refreshFriendStatuses());
  await response.completion;

  await server.simulateArrival('maya');
  const laterRefresh = phone.dispatch(refreshFriendStatuses());
  response.releaseResult();
  await Promise.all([earlierRefresh, laterRefresh]);

  expect(phone.select(selectFriendStatuses)).toMatchObject([{state: 'atGym'}]);
});
