import {Router} from 'express';
import type {Context} from '../context.ts';
import {getSession, getUserId} from '../middleware/authentication.ts';
import {listNotifications, setPushToken} from '../services/notifications.ts';

export function createNotificationRouter(context: Context): Router {
  return Router()
    .get('/notifications', (request, response) => {
      response.json({items: listNotifications(context, getUserId(request))});
    })
    .put('/push-token', (request, response) => {
      const {pushToken} = request.body;
      setPushToken(context, getSession(request), pushToken);
      response.json({pushToken});
    })
    .delete('/push-token', (request, response) => {
      setPushToken(context, getSession(request), null);
      response.sendStatus(204);
    });
}
