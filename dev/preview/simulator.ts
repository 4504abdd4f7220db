import {MINUTE_MS} from '../../src/domain/rules';
import type {AppStore} from '../../src/store/createStore';
import {loadState} from '../../src/store/persistence/persistenceThunks';
import {startSession} from '../../src/store/session/sessionThunks';
import type {DevServerClient} from '../devServerClient';
import type {FakePhone} from '../fakes/fakePhone';

export type Simulator = ReturnType<typeof createSimulator>;

declare global {
  interface Window {
    /** Set by the app's page, for the simulator panel and the browser tests. */
    simulator?: Simulator;
  }
}

export function createSimulator(
  phone: FakePhone,
  server: DevServerClient,
  store: AppStore,
) {
  return {
    phone,
    server,
    async signIn(email: string) {
      await store.dispatch(loadState());
      await store.dispatch(startSession(await server.createSession(email)));
    },
    /** Moves the clocks of the server and this phone. */
    async advanceClock(minutes: number) {
      const time = new Date(phone.clock.now().getTime() + minutes * MINUTE_MS);
      await server.setTime(time);
      await phone.clock.setTime(time);
    },
  };
}
