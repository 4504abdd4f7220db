import {Router} from 'express';
import type {Context} from '../context.ts';
import {getUserId} from '../middleware/authentication.ts';
import {deleteAccount, exportAccount} from '../services/account.ts';
import {getCurrentUser} from '../services/authorization.ts';
import {updateCurrentUser} from '../services/users.ts';

export function createAccountRouter(context: Context): Router {
  return Router()
    .get('/me', (request, response) => {
      response.json(getCurrentUser(context.db, getUserId(request)));
    })
    .put('/me', async (request, response) => {
      response.json(
        await updateCurrentUser(context, getUserId(request), request.body),
      );
    })
    .get('/account/export', (request, response) => {
      response.json(exportAccount(context, getUserId(request)));
    })
    .delete('/account', async (request, response) => {
      await deleteAccount(context, getUserId(request));
      response.sendStatus(204);
    });
}
