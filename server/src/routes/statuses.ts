import {Router} from 'express';
import type {Context} from '../context.ts';
import {getUserId} from '../middleware/authentication.ts';
import {getStatus, listFriendStatuses} from '../services/statuses.ts';
import {reportTimeZone} from '../services/timeZones.ts';

export function createStatusRouter(context: Context): Router {
  return Router()
    .get('/status', (request, response) => {
      response.json(getStatus(context, getUserId(request)));
    })
    .put('/status', async (request, response) => {
      const {timeZone} = request.body;
      response.json(
        await reportTimeZone(context, getUserId(request), timeZone),
      );
    })
    .get('/friends/status', (request, response) => {
      response.json({items: listFriendStatuses(context, getUserId(request))});
    });
}
