import {Router} from 'express';
import type {Context} from '../context.ts';
import {getUserId} from '../middleware/authentication.ts';
import {deleteBlockRow} from '../repositories/blocks.ts';
import {
  deleteFollow,
  getProfileByHandle,
  listBlocks,
  listFollows,
  putBlock,
  putFollow,
} from '../services/relationships.ts';

export function createRelationshipRouter(context: Context): Router {
  return Router()
    .get('/handles/:handle', (request, response) => {
      response.json(
        getProfileByHandle(context, getUserId(request), request.params.handle),
      );
    })
    .get('/follows', (request, response) => {
      response.json({items: listFollows(context, getUserId(request))});
    })
    .put('/follows/:userId', async (request, response) => {
      const {params, body} = request;
      response.json(
        await putFollow(context, getUserId(request), params.userId, body),
      );
    })
    .delete('/follows/:userId', async (request, response) => {
      await deleteFollow(context, getUserId(request), request.params.userId);
      response.sendStatus(204);
    })
    .get('/blocks', (request, response) => {
      response.json({items: listBlocks(context, getUserId(request))});
    })
    .put('/blocks/:userId', async (request, response) => {
      response.json(
        await putBlock(context, getUserId(request), request.params.userId),
      );
    })
    .delete('/blocks/:userId', (request, response) => {
      deleteBlockRow(context.db, getUserId(request), request.params.userId);
      response.sendStatus(204);
    });
}
