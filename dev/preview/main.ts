import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {registerApp} from '../../src/registerApp';
import {createDevServerClient} from '../devServerClient';
import {createFakePhone} from '../fakes/fakePhone';
import {browserPasskeys} from './browserPasskeys';
import {createSimulator} from './simulator';

// Each browser test passes the address of its own server.
const parameters = new URLSearchParams(window.location.search);
const server = createDevServerClient(
  parameters.get('apiUrl') ?? 'http://127.0.0.1:3000',
);

const phone = createFakePhone({
  apiUrl: server.url,
  // Each tab is a phone of its own, and a reload restarts its app.
  memory: window.sessionStorage,
  now: await server.getTime(),
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  isClockFrozen: parameters.has('isClockFrozen'),
});

const store = registerApp({
  ...phone,
  passkeys: browserPasskeys,
  crashReporter: {recordError: console.error},
});
window.simulator = createSimulator(phone, server, store);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('root')});
