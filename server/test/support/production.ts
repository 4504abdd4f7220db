import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {pino} from 'pino';
import {onTestFinished} from 'vitest';
import {parseConfig} from '../../src/config.ts';
import {startServer} from '../../src/server.ts';
import {createClient, type Client} from './client.ts';
import {startSmtpServer} from './smtpServer.ts';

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
  const {url, inbox, getLastCode, stop} = await startSmtpServer(smtpOptions);
  onTestFinished(stop);

  const environment = {
    ...REQUIRED_ENVIRONMENT,
    PORT: '0',
    DATABASE_PATH: createTemporaryPath('data.sqlite'),
    SMTP_URL: url,
  };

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
