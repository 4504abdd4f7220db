import {v4 as createUuid} from 'uuid';
import type {QueuedWrite} from '../../domain/pendingOps';
import type {AppThunk} from '../types';
import {pendingOpAdded} from './pendingOpsSlice';

export const enqueueWrite =
  (write: QueuedWrite): AppThunk<void> =>
  (dispatch, _getState, {clock}) => {
    dispatch(
      pendingOpAdded({
        ...write,
        id: createUuid(),
        createdAt: clock.now().toISOString(),
        attempts: 0,
        retryAt: null,
      }),
    );
  };
