import {Router, type Request, type RequestHandler} from 'express';
import {rateLimit, type Options} from 'express-rate-limit';
import {ApiError} from '../ApiError.ts';
import type {Context} from '../context.ts';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../rules/durations.ts';
import {getUserId, hasSession} from './authentication.ts';

const WINDOW_MS = {minute: MINUTE_MS, hour: HOUR_MS, day: DAY_MS};

const PER_USER = {
  keyGenerator: getUserId,
  skip: (request: Request) => !hasSession(request),
};

const SIGN_IN_PATHS = [
  '/auth/verify',
  '/auth/passkey/authentication-options',
  '/auth/passkey/authentication',
];

/** Limits requests per IP address before sign-in, and per user after it. */
export function createRateLimits({limits, logger}: Context): Router {
  function createLimiter(
    limit: number,
    window: keyof typeof WINDOW_MS,
    options?: Partial<Options>,
  ): RequestHandler {
    return rateLimit({
      limit,
      windowMs: WINDOW_MS[window],
      standardHeaders: true,
      legacyHeaders: false,
      logger,
      handler: (_request, _response, next) =>
        next(
          new ApiError(
            'rate_limited',
            `Exceeded the limit of ${limit} requests per ${window}`,
          ),
        ),
      ...options,
    });
  }

  const limitReads = createLimiter(
    limits.readsPerUserPerMinute,
    'minute',
    PER_USER,
  );
  const limitWrites = createLimiter(
    limits.writesPerUserPerDay,
    'day',
    PER_USER,
  );

  return Router()
    .post('/auth/code', createLimiter(limits.codesPerIpPerHour, 'hour'))
    .post(
      SIGN_IN_PATHS,
      createLimiter(limits.signInRequestsPerIpPerHour, 'hour'),
    )
    .use(
      '/handles',
      createLimiter(limits.handleSearchesPerUserPerHour, 'hour', PER_USER),
    )
    .use(
      '/account/export',
      createLimiter(limits.exportsPerUserPerHour, 'hour', PER_USER),
    )
    .use((request, response, next) => {
      const limitRequests = request.method === 'GET' ? limitReads : limitWrites;
      return limitRequests(request, response, next);
    });
}
