import {setTimeout as sleep} from 'node:timers/promises';
import {GRANTED_PERMISSIONS} from '../../dev/fakes/fakePermissions';
import {createFakePhone} from '../../dev/fakes/fakePhone';
import {createSimulator} from '../../dev/preview/simulator';
import {createStore} from '../../src/store/createStore';
import {refreshApp} from '../../src/store/sync/refreshThunks';
import {startTasks} from '../../src/tasks/startTasks';
import {addCleanup} from './cleanup';
import {startTestServer, TIME_ZONE} from './testServer';

const WAIT_TIMEOUT_MS = 10000;
const WAIT_INTERVAL_MS = 10;

/** Repeats `assertion` until it passes. For tests with no screen; screen tests use `findBy`. */
export async function waitUntil(assertion) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadline) {
    try {
      return await assertion();
    } catch {
      await sleep(WAIT_INTERVAL_MS);
    }
  }
  return assertion();
}

/** Starts a server that stops when the test ends. */
export async function startServer(options?) {
  const server = await startTestServer(options);
  addCleanup(server.stopServer);
  return server;
}

/**
 * Starts the app's process with no screen: the real store and tasks on a fake phone.
 * `services` replaces fakes; the other options are those of `createFakePhone`.
 */
export async function startPhone(
  server,
  {disk = new Map(), services = {}, ...options} = {},
) {
  let values = disk;
  const memory = {
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
  };
  const fakes = {
    ...createFakePhone({
      apiUrl: server.url,
      memory,
      now: await server.getTime(),
      timeZone: TIME_ZONE,
      isClockFrozen: true,
      ...options,
    }),
    ...services,
  };
  const store = createStore(fakes);
  const {signIn, advanceClock} = createSimulator(fakes, server, store);

  /** From here on, the process reaches neither the disk nor the server. */
  function terminateProcess() {
    values = new Map(values);
    return fakes.network.setOnline(false);
  }

  addCleanup(terminateProcess);
  await startTasks(store, fakes);

  return {
    ...fakes,
    store,
    disk,
    dispatch: store.dispatch,
    select: selector => selector(store.getState()),
    advanceClock,
    terminateProcess,
    /** Resolves once the account's data and geofences are on the phone. */
    async signIn({email}) {
      await signIn(email);
      await store.dispatch(refreshApp());
    },
    /** Resolves to the new process on the same disk. */
    async restartProcess(restartOptions = {}) {
      await terminateProcess();
      return startPhone(server, {
        disk,
        services,
        ...options,
        ...restartOptions,
      });
    },
  };
}

/** Starts a phone on which `account` is signed in. Permissions are granted unless listed. */
export async function startSignedInPhone(
  server,
  account,
  {permissions = {}, ...options} = {},
) {
  const phone = await startPhone(server, options);
  await phone.permissions.setState({...GRANTED_PERMISSIONS, ...permissions});
  await phone.signIn(account);
  return phone;
}
