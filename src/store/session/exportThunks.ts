import {selectToday} from '../device/deviceSlice';
import {flushPendingOps} from '../sync/uploadThunks';
import type {AppThunk} from '../types';

export const shareAccountExport =
  (): AppThunk =>
  async (dispatch, getState, {api, sharing}) => {
    // The server builds the export, so it needs the queued records first.
    await dispatch(flushPendingOps());
    const accountExport = await api.exportAccount();
    await sharing.shareJsonFile(
      `gym-check-friend-${selectToday(getState())}.json`,
      JSON.stringify(accountExport, null, 2),
    );
  };
