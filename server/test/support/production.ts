import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {pino} from 'pino';
import {SMTPServer} from 'smtp-server';
import {onTestFinished} from 'vitest';
import {parseConfig} from '../../src/config.ts';
import {startServer} from '../../src/server.ts';
import {createClient, type Client} from './client.ts';

export const REQUIRED_ENVIRONMENT = {
  DATABASE_PATH: ':memory:',
  PUBLIC_URL: 'https://gym.example.com',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Gym Check Friend <hello@example.com>',
  AUTH_SECRET: 'a-test-secret-of-32-characters-or-more',
};

export function createTemporaryPath(fileName: string): string {
  const directory = mkdtempSync(join(tmpdir(), 'gym-check-friend-'));
  onTestFinished(() => rmSync(directory, {recursive: true}));
  return join(directory, fileName);
}

/** Starts a loopback SMTP server, and returns it with an environment that uses it and a new database file. */
export async function createDeployment(smtpOptions = {}) {
  const inbox: string[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      inbox.push(await text(stream));
      callback();
    },
    ...smtpOptions,
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise(resolve => smtp.close(resolve)));

  const environment = {
    ...REQUIRED_ENVIRONMENT,
    PORT: '0',
    DATABASE_PATH: createTemporaryPath('data.sqlite'),
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  };

  function getLastCode(): string {
    return inbox.at(-1).match(/code is (\d{6})\./)[1];
  }

  async function signIn(server: Client, email: string) {
    await server.post('/auth/code', {email}).expect(204);
    const {body} = await server
      .post('/auth/verify', {email, code: getLastCode()})
      .expect(200);
    return {...createClient(server.url, body.token), id: body.user.id};
  }

  return {environment, inbox, getLastCode, signIn};
}

export async function startProductionServer(environment: NodeJS.ProcessEnv) {
  const logLines: string[] = [];
  const logger = pino(
    {level: 'trace', base: null, timestamp: false},
    {write: line => logLines.push(line)},
  );
  const server = await startServer(parseConfig(environment), logger);
  onTestFinished(server.stop);
  return {
    ...createClient(`http://127.0.0.1:${server.port}`),
    logLines,
    stop: server.stop,
  };
}
