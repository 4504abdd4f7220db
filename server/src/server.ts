import {createServer} from 'node:http';
import type {Logger} from 'pino';
import {createApp} from './app.ts';
import {systemClock} from './clock.ts';
import type {Config} from './config.ts';
import type {Context} from './context.ts';
import {Database} from './database/Database.ts';
import {commitPendingWrites} from './database/transaction.ts';
import {startListening, stopListening} from './httpServer.ts';
import {attachLiveServer} from './live/liveServer.ts';
import {SocketRegistry} from './live/SocketRegistry.ts';
import {createSmtpMailer} from './mailer.ts';
import {OPERATIONAL_LIMITS} from './operationalLimits.ts';
import {createLivePushGateway} from './pushGateway.ts';
import {HOUR_MS, SECOND_MS} from './rules/durations.ts';
import {deleteExpiredRecords} from './services/maintenance.ts';
import {generateRandomCode} from './services/signInCodes.ts';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 8 * SECOND_MS;
const CLEANUP_INTERVAL_MS = HOUR_MS;

export interface RunningServer {
  port: number;
  stop(): Promise<void>;
}

function createProductionContext(config: Config, logger: Logger): Context {
  const db = new Database(config.databasePath);
  const sockets = new SocketRegistry(OPERATIONAL_LIMITS);
  return {
    config,
    limits: OPERATIONAL_LIMITS,
    db,
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    sockets,
    pushGateway: createLivePushGateway(sockets),
    generateSignInCode: generateRandomCode,
  };
}

export async function startServer(
  config: Config,
  logger: Logger,
): Promise<RunningServer> {
  const context = createProductionContext(config, logger);
  await deleteExpiredRecords(context);

  const httpServer = createServer(
    {requestTimeout: REQUEST_TIMEOUT_MS},
    createApp(context),
  );
  const port = await startListening(httpServer, config.port, config.host);
  const liveServer = attachLiveServer(context, httpServer);
  let latestCleanup = Promise.resolve();
  const cleanupTimer = setInterval(() => {
    latestCleanup = deleteExpiredRecords(context).catch(error =>
      logger.error({err: error}, 'Deleting expired records failed'),
    );
  }, CLEANUP_INTERVAL_MS);

  return {
    port,
    async stop() {
      clearInterval(cleanupTimer);
      liveServer.close();
      await stopListening(httpServer, SHUTDOWN_TIMEOUT_MS);
      await latestCleanup;
      commitPendingWrites(context.db);
      context.db.close();
    },
  };
}
