import {Router} from 'express';
import type {Context} from '../context.ts';
import {getUserId} from '../middleware/authentication.ts';
import {
  deleteDiaryEntry,
  listDiaryEntries,
  putDiaryEntry,
} from '../services/diaryEntries.ts';
import {deleteGym, listGyms, putGym} from '../services/gyms.ts';
import {deleteVisit, listVisits, putVisit} from '../services/visits.ts';

/** The operations on one kind of record that has a client-generated id. */
interface Collection {
  path: string;
  listRecords(context: Context, userId: string, cursor: number): object;
  putRecord(
    context: Context,
    userId: string,
    id: string,
    body: object,
  ): Promise<object>;
  deleteRecord(context: Context, userId: string, id: string): Promise<void>;
}

const COLLECTIONS: Collection[] = [
  {
    path: '/visits',
    listRecords: listVisits,
    putRecord: putVisit,
    deleteRecord: deleteVisit,
  },
  {
    path: '/diary-entries',
    listRecords: listDiaryEntries,
    putRecord: putDiaryEntry,
    deleteRecord: deleteDiaryEntry,
  },
  {
    path: '/gyms',
    listRecords: listGyms,
    putRecord: putGym,
    deleteRecord: deleteGym,
  },
];

export function createRecordRouter(context: Context): Router {
  const router = Router();
  for (const {path, listRecords, putRecord, deleteRecord} of COLLECTIONS) {
    router
      .get(path, (request, response) => {
        const cursor = Number(request.query.cursor ?? 0);
        response.json(listRecords(context, getUserId(request), cursor));
      })
      .put(`${path}/:id`, async (request, response) => {
        const {params, body} = request;
        response.json(
          await putRecord(context, getUserId(request), params.id, body),
        );
      })
      .delete(`${path}/:id`, async (request, response) => {
        await deleteRecord(context, getUserId(request), request.params.id);
        response.sendStatus(204);
      });
  }
  return router;
}
