import type {Logger} from 'pino';
import type {Clock} from './clock.ts';
import type {AppConfig} from './config.ts';
import type {Database} from './database/Database.ts';
import type {SocketRegistry} from './live/SocketRegistry.ts';
import type {Mailer} from './mailer.ts';
import type {OperationalLimits} from './operationalLimits.ts';
import type {PushGateway} from './pushGateway.ts';

/** The dependencies that an entry point hands to the application. */
export interface Context {
  config: AppConfig;
  limits: OperationalLimits;
  db: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  sockets: SocketRegistry;
  pushGateway: PushGateway;
  generateSignInCode(): string;
}
