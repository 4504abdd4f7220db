import express, {Router} from 'express';
import * as v from 'valibot';
import {ApiError} from '../src/ApiError.ts';
import {selectUserIdByHandle} from '../src/repositories/users.ts';
import {MAX_FOLLOW_COUNT} from '../src/rules/limits.ts';
import {normalizeEmail, normalizeHandle} from '../src/rules/normalization.ts';
import {createSession} from '../src/services/sessions.ts';
import {findOrCreateUser} from '../src/services/users.ts';
import type {DevContext} from './devContext.ts';
import {instantSchema, sendDevError} from './devRequests.ts';
import {addGeneratedFriends} from './generatedFriends.ts';
import {simulateArrival, simulateDeparture} from './simulation.ts';

const clockSchema = v.object({now: instantSchema});
const sessionSchema = v.object({email: v.string()});
const friendsSchema = v.object({
  count: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(0),
    v.maxValue(MAX_FOLLOW_COUNT),
  ),
});

export function createDevRouter(
  context: DevContext,
  restartApp: () => Promise<void>,
): Router {
  const {db, clock} = context;

  function getUserIdByHandle(handle: string): string {
    const userId = selectUserIdByHandle(db, normalizeHandle(handle));
    if (!userId) {
      throw new ApiError('not_found', `No user has handle "${handle}"`);
    }
    return userId;
  }

  return Router()
    .use(express.json())
    .get('/clock', (_request, response) => {
      response.json({now: clock.now()});
    })
    .put('/clock', (request, response) => {
      clock.setTime(v.parse(clockSchema, request.body).now);
      response.json({now: clock.now()});
    })
    .post('/sessions', (request, response) => {
      const email = normalizeEmail(v.parse(sessionSchema, request.body).email);
      response.json(createSession(context, findOrCreateUser(context, email)));
    })
    .post('/users/:handle/arrival', async (request, response) => {
      await simulateArrival(context, getUserIdByHandle(request.params.handle));
      response.sendStatus(204);
    })
    .post('/users/:handle/departure', async (request, response) => {
      await simulateDeparture(
        context,
        getUserIdByHandle(request.params.handle),
      );
      response.sendStatus(204);
    })
    .post('/users/:handle/friends', async (request, response) => {
      const {count} = v.parse(friendsSchema, request.body);
      await addGeneratedFriends(
        context,
        getUserIdByHandle(request.params.handle),
        count,
      );
      response.sendStatus(204);
    })
    .post('/restart', async (_request, response) => {
      await restartApp();
      response.sendStatus(204);
    })
    .use(sendDevError);
}
