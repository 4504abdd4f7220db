import type {Request, RequestHandler, Response} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';

/** Logs the route's pattern, never the URL, headers or body, which hold personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({id: request.id, method: request.method}),
      res: (response: Response) => ({
        route: response.req.route?.path,
        statusCode: response.statusCode,
      }),
    },
  });
}
