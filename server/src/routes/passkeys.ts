import {Router} from 'express';
import type {Context} from '../context.ts';
import {getUserId} from '../middleware/authentication.ts';
import {selectPasskeys} from '../repositories/passkeys.ts';
import {
  authenticateWithPasskey,
  createAuthenticationOptions,
  createRegistrationOptions,
  deletePasskey,
  registerPasskey,
} from '../services/passkeys.ts';

export function createPasskeyRouter(context: Context): Router {
  return Router()
    .post('/auth/passkey/registration-options', async (request, response) => {
      response.json(
        await createRegistrationOptions(context, getUserId(request)),
      );
    })
    .post('/auth/passkey/registration', async (request, response) => {
      response.json(
        await registerPasskey(context, getUserId(request), request.body),
      );
    })
    .post(
      '/auth/passkey/authentication-options',
      async (_request, response) => {
        response.json(await createAuthenticationOptions(context));
      },
    )
    .post('/auth/passkey/authentication', async (request, response) => {
      response.json(await authenticateWithPasskey(context, request.body));
    })
    .get('/passkeys', (request, response) => {
      response.json({items: selectPasskeys(context.db, getUserId(request))});
    })
    .delete('/passkeys/:id', (request, response) => {
      deletePasskey(context, getUserId(request), request.params.id);
      response.sendStatus(204);
    });
}
