import {pino} from 'pino';
import {parseConfig} from './config.ts';
import {startServer} from './server.ts';

const logger = pino();

// The listeners stay registered, because npm forwards a signal that the terminal has already sent.
const shutdownSignal = new Promise<NodeJS.Signals>(resolve => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
});

try {
  const config = parseConfig(process.env);
  const server = await startServer(config, logger);
  logger.info({host: config.host, port: server.port}, 'Server listening');

  logger.info({signal: await shutdownSignal}, 'Server stopping');
  await server.stop();
} catch (error) {
  logger.fatal(error);
  process.exitCode = 1;
}
