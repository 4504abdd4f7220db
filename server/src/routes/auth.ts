import {Router} from 'express';
import type {Context} from '../context.ts';
import {getSession} from '../middleware/authentication.ts';
import {revokeSession} from '../services/sessions.ts';
import {sendSignInCode, verifySignInCode} from '../services/signInCodes.ts';

export function createAuthRouter(context: Context): Router {
  return Router()
    .post('/auth/code', async (request, response) => {
      await sendSignInCode(context, request.body.email);
      response.sendStatus(204);
    })
    .post('/auth/verify', async (request, response) => {
      response.json(await verifySignInCode(context, request.body));
    })
    .delete('/auth/session', (request, response) => {
      revokeSession(context, getSession(request));
      response.sendStatus(204);
    });
}
