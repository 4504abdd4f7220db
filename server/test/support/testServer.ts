import {onTestFinished} from 'vitest';
import {startDevServer, type DevServerOptions} from '../../dev/devServer.ts';
import type {MailMessage} from '../../src/mailer.ts';
import {createClient, type Client} from './client.ts';
import {toTimestamp} from './fixtures.ts';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Client & {id: string};

/** Starts an empty server whose clock is frozen at 20:00 on 2027-03-08 in Europe/Berlin. */
export async function startTestServer(options: DevServerOptions = {}) {
  const sentMail: MailMessage[] = [];
  const {url, context, stop} = await startDevServer({
    now: new Date(toTimestamp('20:00')),
    isClockFrozen: true,
    timeZone: 'Europe/Berlin',
    ...options,
    overrides: {
      mailer: {sendMail: async message => sentMail.push(message)},
      ...options.overrides,
    },
  });
  onTestFinished(stop);
  const anonymous = createClient(url);

  /** Opens a new session for `<handle>@example.com`. */
  async function signIn(handle: string): Promise<TestUser> {
    const {body} = await anonymous.post('/dev/sessions', {
      email: `${handle}@example.com`,
    });
    return {...createClient(url, body.token), id: body.user.id};
  }

  async function createUser(
    handle: string,
    displayName = handle,
  ): Promise<TestUser> {
    const user = await signIn(handle);
    await user.put('/me', {handle, displayName}).expect(200);
    return user;
  }

  return {
    ...anonymous,
    context,
    sentMail,
    signIn,
    createUser,
    setTime: (timestamp: string) => context.clock.setTime(new Date(timestamp)),
  };
}

export async function startWithUser(options?: DevServerOptions) {
  const server = await startTestServer(options);
  return {server, ada: await server.createUser('ada', 'Ada Berg')};
}

export async function startWithStrangers(options?: DevServerOptions) {
  const {server, ada} = await startWithUser(options);
  return {server, ada, ben: await server.createUser('ben', 'Ben Cole')};
}

export async function createMutualFollow(user: TestUser, friend: TestUser) {
  await user.put(`/follows/${friend.id}`, {}).expect(200);
  await friend.put(`/follows/${user.id}`, {}).expect(200);
}

export async function startWithFriends(options?: DevServerOptions) {
  const state = await startWithStrangers(options);
  await createMutualFollow(state.ada, state.ben);
  return state;
}

export function listTableNames({context}: TestServer): string[] {
  return context.db.getValues(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
}

export function countRows({context}: TestServer, tableName: string) {
  return context.db.getValue(`SELECT count(*) FROM ${tableName}`);
}
