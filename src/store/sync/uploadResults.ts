import {toDiaryFormValues} from '../../domain/diaryFormValues';
import {getErrorMessage} from '../../domain/errorMessages';
import {formatLocalDate} from '../../domain/format';
import type {PendingOp} from '../../domain/pendingOps';
import type {RequestError} from '../../domain/requestError';
import {
  deriveVisitOutcome,
  getElapsedMinutes,
  MINUTE_MS,
} from '../../domain/rules';
import type {DiaryDraft, DiaryEntry, Visit} from '../../domain/types';
import {diaryDraftChanged, selectDiaryDraft} from '../diary/diaryDraftsSlice';
import {diaryEntriesChanged} from '../diary/diaryEntriesSlice';
import {noticeAdded} from '../noticesSlice';
import type {AppThunk} from '../types';
import {receiveServerVisits} from '../visits/serverVisitThunks';
import {visitsChanged} from '../visits/visitsSlice';

const keepAsDraft =
  (
    entry: DiaryEntry,
    origin: DiaryDraft['origin'],
    reason: string,
  ): AppThunk<void> =>
  (dispatch, getState) => {
    const {localDate} = entry;
    // An existing draft was typed after `entry` was saved.
    const values =
      selectDiaryDraft(getState(), localDate)?.values ??
      toDiaryFormValues(entry);
    dispatch(diaryDraftChanged({localDate, values, origin}));
    dispatch(
      noticeAdded(
        `Your diary for ${formatLocalDate(localDate, 'd MMMM')} wasn’t saved. ${reason} Your text is kept as a draft.`,
      ),
    );
  };

export const applyStoredVisit =
  (stored: Visit): AppThunk<void> =>
  dispatch => {
    dispatch(receiveServerVisits({upserted: [stored]}));
  };

export const applyStoredDiaryEntry =
  (stored: DiaryEntry, sent: DiaryEntry): AppThunk<void> =>
  dispatch => {
    dispatch(diaryEntriesChanged({upserted: [stored]}));
    if (stored.updatedAt !== sent.updatedAt) {
      dispatch(
        keepAsDraft(sent, 'superseded', 'Another phone has a newer version.'),
      );
    }
  };

const keepAsRefusedVisit =
  (visit: Visit, error: RequestError): AppThunk<void> =>
  (dispatch, _getState, {clock}) => {
    // Detection ignores a refused visit, so nothing would close an open one later.
    const elapsedMs = getElapsedMinutes(visit.start, clock.now()) * MINUTE_MS;
    const closed = {
      ...visit,
      end:
        visit.end ??
        new Date(Date.parse(visit.start) + elapsedMs).toISOString(),
    };
    const refusal = {code: error.code, message: getErrorMessage(error)};
    dispatch(
      visitsChanged({
        upserted: [{...closed, ...deriveVisitOutcome(closed), refusal}],
      }),
    );
    dispatch(
      noticeAdded(
        `Your visit on ${formatLocalDate(visit.localDate, 'd MMMM')} doesn’t count. ${refusal.message}`,
      ),
    );
  };

/** Keeps the input of a refused write on the phone and tells the user the reason. */
export const applyRefusal =
  (op: PendingOp, error: RequestError): AppThunk<void> =>
  dispatch => {
    if (op.kind === 'putVisit') {
      dispatch(keepAsRefusedVisit(op.payload, error));
    } else if (op.kind === 'putDiaryEntry') {
      dispatch(diaryEntriesChanged({deletedIds: [op.payload.id]}));
      dispatch(keepAsDraft(op.payload, 'refused', getErrorMessage(error)));
    } else {
      dispatch(
        noticeAdded(
          `Something you deleted couldn’t be removed. ${getErrorMessage(error)}`,
        ),
      );
    }
  };
