import {
  startServer,
  startSignedInPhone,
  waitUntil,
} from '../../../../test/support/testPhone';
import {RequestError} from '../../../domain/requestError';
import {diaryDraftChanged} from '../../diary/diaryDraftsSlice';
import {saveDiaryEntry} from '../../diary/diaryThunks';
import {selectAllVisits, visitsChanged} from '../../visits/visitsSlice';
import {selectCurrentUser, selectDeletionOutcome} from '../sessionSlice';
import {deleteAccount, prepareSignOut, signOut} from '../sessionThunks';
import {selectIsSignedIn} from '../tokenSlice';

const DIARY_ENTRY = {localDate: '2027-03-08', text: 'Leg day', exercises: []};
const DIARY_DRAFT = {
  localDate: '2027-03-07',
  values: {text: 'Leg day', exercises: []},
  origin: 'editing',
};

let server;
let sam;
let phone;

beforeEach(async () => {
  server = await startServer();
  sam = await server.createAccount('sam');
  await sam.addGym({name: 'Harbor Fitness'});
  phone = await startSignedInPhone(server, sam);
});

async function expectClearedPhone() {
  expect(Array.from(phone.disk.values()).join()).not.toMatch(
    /sam@example.com|Harbor Fitness|Leg day/,
  );
  expect(await phone.tokenStorage.getToken()).toBeNull();
  expect(await phone.geofencing.listGeofences()).toEqual([]);
  expect(phone.widget.getSnapshot()).toBeNull();
}

async function expireSession() {
  // The closed socket can end the session before the response arrives.
  await Promise.allSettled([phone.api.deleteSession()]);
  await phone.backgroundFetch.runTask();
}

async function addVisit(start, end) {
  await sam.addVisit(start, end);
  await phone.backgroundFetch.runTask();
}

describe('prepareSignOut', () => {
  test('closes and uploads the open visit', async () => {
    await addVisit('2027-03-08T17:15:00+01:00', null);

    const unsentCount = await phone.dispatch(prepareSignOut());

    expect(unsentCount).toBe(0);
    expect(await sam.listItems('/visits')).toMatchObject([
      {state: 'closed', minutes: 45},
    ]);
  });

  test('counts a record with two queued writes once', async () => {
    await phone.network.setOnline(false);
    await phone.dispatch(saveDiaryEntry(DIARY_ENTRY));
    await phone.dispatch(saveDiaryEntry({...DIARY_ENTRY, text: 'Arms'}));

    expect(await phone.dispatch(prepareSignOut())).toBe(1);
  });

  test('counts a diary draft', async () => {
    phone.dispatch(diaryDraftChanged(DIARY_DRAFT));

    expect(await phone.dispatch(prepareSignOut())).toBe(1);
  });

  test('counts a refused visit', async () => {
    await addVisit('2027-03-08T07:00:00+01:00', '2027-03-08T08:00:00+01:00');
    const [visit] = phone.select(selectAllVisits);
    const refusal = {
      code: 'visit_overlap',
      message: 'It overlaps another visit.',
    };
    phone.dispatch(visitsChanged({upserted: [{...visit, refusal}]}));

    expect(await phone.dispatch(prepareSignOut())).toBe(1);
  });
});

describe('signOut', () => {
  test('revokes the session', async () => {
    const token = await phone.tokenStorage.getToken();

    await phone.dispatch(signOut());

    const response = await fetch(`${server.url}/me`, {
      headers: {Authorization: `Bearer ${token}`},
    });
    expect(response.status).toBe(401);
  });

  test.each([true, false])(
    'clears the phone when isOnline is %s',
    async isOnline => {
      phone.dispatch(diaryDraftChanged(DIARY_DRAFT));
      await phone.network.setOnline(isOnline);

      await phone.dispatch(signOut());

      await expectClearedPhone();
    },
  );

  test('notifies the next user only about their own friends', async () => {
    const nora = await server.createAccount('nora');
    await server.createFriend(sam, 'maya');
    await server.createFriend(nora, 'finn');
    await phone.dispatch(signOut());
    await phone.signIn(nora);

    await server.simulateArrival('maya');
    await server.simulateArrival('finn');

    await waitUntil(() =>
      expect(phone.notifications.listShownTitles()).toEqual([
        'Finn is at the gym',
      ]),
    );
  });

  test('sends no queued write to the next user’s account', async () => {
    const nora = await server.createAccount('nora');
    await phone.network.setOnline(false);
    await phone.dispatch(saveDiaryEntry(DIARY_ENTRY));
    await phone.dispatch(signOut());
    await phone.network.setOnline(true);

    await phone.signIn(nora);

    expect(await nora.listItems('/diary-entries')).toEqual([]);
  });
});

describe('after the session has expired', () => {
  beforeEach(async () => {
    await expireSession();
    await phone.dispatch(saveDiaryEntry(DIARY_ENTRY));
  });

  test('the same user’s sign-in uploads the queue', async () => {
    await phone.signIn(sam);

    expect(await sam.listItems('/diary-entries')).toMatchObject([
      {text: 'Leg day'},
    ]);
  });

  test('another user’s sign-in removes the stored data', async () => {
    await phone.signIn(await server.createAccount('nora'));

    expect(Array.from(phone.disk.values()).join()).not.toMatch(
      /Harbor Fitness|Leg day/,
    );
  });
});

describe('deleteAccount', () => {
  /** Makes the network fail during `DELETE /account`. */
  function interruptDeletion({isDelivered}) {
    jest.spyOn(phone.api, 'deleteAccount').mockImplementationOnce(async () => {
      await phone.network.setOnline(false);
      if (isDelivered) {
        await sam.sendRequest('DELETE', '/account');
      }
      throw new RequestError('network_unavailable');
    });
  }

  test('deletes the account and clears the phone', async () => {
    expect(await phone.dispatch(deleteAccount())).toBe(true);

    await expect(sam.sendRequest('GET', '/me')).rejects.toThrow('401');
    await expectClearedPhone();
  });

  test('does not mistake an expired session for a deletion', async () => {
    await server.setTime(new Date('2027-07-01T00:00:00Z'));

    await expect(phone.dispatch(deleteAccount())).rejects.toThrow(RequestError);

    expect(phone.select(selectDeletionOutcome)).toBeNull();
    expect(phone.select(selectCurrentUser).handle).toBe('sam');
  });

  test('claims no deletion while the response is missing', async () => {
    interruptDeletion({isDelivered: true});

    expect(await phone.dispatch(deleteAccount())).toBe(false);
  });

  test('clears the phone on the launch after a lost response', async () => {
    interruptDeletion({isDelivered: true});
    await phone.dispatch(deleteAccount());

    phone = await phone.restartProcess();
    await phone.network.setOnline(true);

    await waitUntil(expectClearedPhone);
    expect(phone.select(selectDeletionOutcome)).toBe('confirmed');
  });

  test('leaves the deletion unconfirmed once the session could have expired', async () => {
    interruptDeletion({isDelivered: false});
    await phone.dispatch(deleteAccount());

    await phone.advanceClock(91 * 24 * 60);
    await phone.network.setOnline(true);

    await waitUntil(() =>
      expect(phone.select(selectDeletionOutcome)).toBe('unconfirmed'),
    );
  });

  test('stays signed in after a lost request', async () => {
    interruptDeletion({isDelivered: false});
    await phone.dispatch(deleteAccount());

    await phone.network.setOnline(true);

    expect(phone.select(selectIsSignedIn)).toBe(true);
  });

  test('keeps the data when the session expires after a lost request was resolved', async () => {
    interruptDeletion({isDelivered: false});
    await phone.dispatch(deleteAccount());
    await phone.network.setOnline(true);

    await expireSession();

    expect(phone.select(selectCurrentUser).handle).toBe('sam');
  });
});
