// Gives each of the app's tests its own dev server, without a process per test.
import {randomUUID} from 'node:crypto';
import {createServer} from 'node:http';
import express from 'express';
import * as v from 'valibot';
import {startListening} from '../src/httpServer.ts';
import {isValidTimeZone} from '../src/rules/localTime.ts';
import {instantSchema, sendDevError} from './devRequests.ts';
import {LOOPBACK_HOST, startDevServer, type DevServer} from './devServer.ts';

const optionsSchema = v.partial(
  v.object({
    now: instantSchema,
    isClockFrozen: v.boolean(),
    demoData: v.boolean(),
    timeZone: v.pipe(v.string(), v.check(isValidTimeZone)),
    passkeyOrigin: v.string(),
  }),
);

const instances = new Map<string, DevServer>();

const app = express()
  .use(express.json())
  .get('/health', (_request, response) => {
    response.json({status: 'ok'});
  })
  .post('/instances', async (request, response) => {
    const instance = await startDevServer(
      v.parse(optionsSchema, request.body ?? {}),
    );
    const id = randomUUID();
    instances.set(id, instance);
    response.json({id, url: instance.url});
  })
  .delete('/instances/:id', async (request, response) => {
    const instance = instances.get(request.params.id);
    instances.delete(request.params.id);
    await instance?.stop();
    response.sendStatus(204);
  })
  .use(sendDevError);

const port = await startListening(
  // A busy test process would reuse an idle connection before noticing that it was closed.
  createServer({keepAliveTimeout: 0}, app),
  Number(process.env.PORT ?? 0),
  LOOPBACK_HOST,
);
console.log(`http://${LOOPBACK_HOST}:${port}`);
