import {randomUUID} from 'node:crypto';
import {
  createDevServerClient,
  sendJsonRequest,
} from '../../dev/devServerClient';
import {GYM_POSITION} from '../../dev/fakes/positions';
import {getLocalDate} from '../../src/domain/rules';

export const TIME_ZONE = 'Europe/Berlin';
/** A Monday. */
export const START_TIME = '2027-03-08T18:00:00+01:00';

/** Creates a user with a finished profile, and returns them with a way to call the API as them. */
async function createAccount(server, handle, profile = {}) {
  const email = `${handle}@example.com`;
  const {token} = await server.createSession(email);
  const sendRequest = (method, path, body?) =>
    sendJsonRequest(method, server.url + path, body, token);
  const displayName = handle[0].toUpperCase() + handle.slice(1);
  const user = await sendRequest('PUT', '/me', {
    handle,
    displayName,
    ...profile,
  });
  await sendRequest('PUT', '/status', {timeZone: TIME_ZONE});

  return {
    ...user,
    sendRequest,
    listItems: async path => (await sendRequest('GET', path)).items,
    followUser: other => sendRequest('PUT', `/follows/${other.id}`, {}),
    addGym: (fields = {}) =>
      sendRequest('PUT', `/gyms/${randomUUID()}`, {
        name: 'Harbor Fitness',
        ...GYM_POSITION,
        radiusM: 100,
        autoRecord: true,
        ...fields,
      }),
    /** `start` and `end` are ISO timestamps with any offset. */
    addVisit: (start, end, fields = {}) =>
      sendRequest('PUT', `/visits/${randomUUID()}`, {
        gymId: null,
        start: new Date(start),
        end: end && new Date(end),
        source: 'manual',
        localDate: getLocalDate(new Date(start), TIME_ZONE),
        timeZone: TIME_ZONE,
        updatedAt: new Date(start),
        ...fields,
      }),
    addDiaryEntry: (localDate, fields = {}) =>
      sendRequest('PUT', `/diary-entries/${randomUUID()}`, {
        localDate,
        text: '',
        exercises: [],
        updatedAt: new Date(localDate),
        ...fields,
      }),
  };
}

/** Starts the real server on an in-memory database, with its clock frozen at `now`. */
export async function startTestServer({now = START_TIME, ...options} = {}) {
  const instancesUrl = `${process.env.TEST_HOST_URL}/instances`;
  const {id, url} = await sendJsonRequest('POST', instancesUrl, {
    now: new Date(now),
    isClockFrozen: true,
    timeZone: TIME_ZONE,
    ...options,
  });
  const server = createDevServerClient(url);

  return {
    ...server,
    createAccount: (handle, profile?) => createAccount(server, handle, profile),
    /** Creates a user who follows `account` and is followed back. */
    async createFriend(account, handle, profile?) {
      const friend = await createAccount(server, handle, profile);
      await friend.followUser(account);
      await account.followUser(friend);
      return friend;
    },
    stopServer: () => sendJsonRequest('DELETE', `${instancesUrl}/${id}`),
  };
}
