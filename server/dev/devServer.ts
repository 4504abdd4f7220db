import {createServer} from 'node:http';
import {setImmediate} from 'node:timers/promises';
import express, {type Express, type RequestHandler} from 'express';
import {createApp} from '../src/app.ts';
import {commitPendingWrites} from '../src/database/transaction.ts';
import {startListening, stopListening} from '../src/httpServer.ts';
import {attachLiveServer} from '../src/live/liveServer.ts';
import {createContractValidator} from '../src/middleware/contract.ts';
import {seedDemoData} from './demoData.ts';
import {
  createDevContext,
  type DevContext,
  type DevContextOptions,
} from './devContext.ts';
import {createDevRouter} from './devRoutes.ts';

export const LOOPBACK_HOST = '127.0.0.1';

export interface DevServerOptions extends DevContextOptions {
  port?: number;
  demoData?: boolean;
}

export interface DevServer {
  url: string;
  context: DevContext;
  stop(): Promise<void>;
}

// Compiling the schemas dominates start-up, so all instances share one validator.
const contractValidator = createContractValidator({validateResponses: true});

const allowAnyOrigin: RequestHandler = (request, response, next) => {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': '*',
    // The wildcard does not cover Authorization.
    'Access-Control-Allow-Headers': 'Authorization, *',
    'Access-Control-Expose-Headers': '*',
    'Access-Control-Max-Age': '600',
  });
  if (request.method === 'OPTIONS') {
    response.sendStatus(204);
  } else {
    next();
  }
};

async function createDevApp(context: DevContext): Promise<Express> {
  // express-rate-limit logs an error if a request handler is on the call stack.
  await setImmediate();
  return createApp(context, contractValidator);
}

/** Runs the production Express app in memory, on loopback, with the /dev routes in front. */
export async function startDevServer(
  options: DevServerOptions = {},
): Promise<DevServer> {
  const context = createDevContext(options);
  if (options.demoData) {
    await seedDemoData(context);
  }

  let app = await createDevApp(context);
  const httpServer = createServer(
    // A busy test process could reuse a connection just as it times out.
    {keepAliveTimeout: 0},
    express()
      .use(allowAnyOrigin)
      .use('/dev', createDevRouter(context, restartApp))
      .use((request, response) => app(request, response)),
  );
  const port = await startListening(
    httpServer,
    options.port ?? 0,
    LOOPBACK_HOST,
  );
  let liveServer = attachLiveServer(context, httpServer);

  async function restartApp(): Promise<void> {
    app = await createDevApp(context);
    liveServer.close();
    liveServer = attachLiveServer(context, httpServer);
  }

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    context,
    async stop() {
      liveServer.close();
      await stopListening(httpServer, 0);
      commitPendingWrites(context.db);
      context.db.close();
    },
  };
}
