import express, {type Express} from 'express';
import helmet from 'helmet';
import type {Context} from './context.ts';
import {createSessionLoader} from './middleware/authentication.ts';
import {createContractValidator} from './middleware/contract.ts';
import {createErrorHandler} from './middleware/errors.ts';
import {createRateLimits} from './middleware/rateLimits.ts';
import {createRequestLogger} from './middleware/requestLog.ts';
import {createAccountRouter} from './routes/account.ts';
import {createAuthRouter} from './routes/auth.ts';
import {createHealthRouter} from './routes/health.ts';
import {createNotificationRouter} from './routes/notifications.ts';
import {createPageRouter} from './routes/pages.ts';
import {createPasskeyRouter} from './routes/passkeys.ts';
import {createRecordRouter} from './routes/records.ts';
import {createRelationshipRouter} from './routes/relationships.ts';
import {createStatusRouter} from './routes/statuses.ts';

export function createApp(
  context: Context,
  contractValidator = createContractValidator(),
): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxies);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger), helmet());
  app.use((_request, response, next) => {
    // A phone's HTTP cache would keep personal data after sign-out.
    response.set('Cache-Control', 'no-store');
    next();
  });

  // These precede the validator, which refuses pages and reachability probes that use HEAD.
  app.use(createHealthRouter(context), createPageRouter(context));

  app.use(
    createSessionLoader(context),
    createRateLimits(context),
    express.json({limit: context.limits.bodyBytes, inflate: false}),
    contractValidator,
  );
  app.use(
    createRecordRouter(context),
    createStatusRouter(context),
    createNotificationRouter(context),
    createRelationshipRouter(context),
    createAccountRouter(context),
    createAuthRouter(context),
    createPasskeyRouter(context),
  );
  app.use(createErrorHandler(context));
  return app;
}
