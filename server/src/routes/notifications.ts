import {Router} from 'express';
import type {Context} from '../context.ts';
import {getSession, getUserId} from '../middleware/authentication.ts';
import {updatePushToken} from '../repositories/sessions.ts';
import {listNotifications} from '../services/notifications.ts';

export function createNotificationRouter(context: Context): Router {
  return Router()
    .get('/notifications', (request, response) => {
      response.json({items: listNotifications(context, getUserId(request))});
    })
    .put('/push-token', (request, response) => {
      const {pushToken} = request.body;
      updatePushToken(context.db, getSession(request).tokenHash, pushToken);
      response.json({pushToken});
    })
    .delete('/push-token', (request, response) => {
      updatePushToken(context.db, getSession(request).tokenHash, null);
      response.sendStatus(204);
    });
}
