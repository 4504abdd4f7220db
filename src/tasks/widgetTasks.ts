import type {Services} from '../services';
import {refreshFriendStatuses} from '../store/friends/friendStatusThunks';
import {loadState} from '../store/persistence/persistenceThunks';
import {selectIsSignedIn} from '../store/session/tokenSlice';
import {publishWidget, selectWidgetSnapshot} from '../store/widget';
import type {TaskRunner} from './taskRunner';

export function registerWidgetTasks(
  {dispatch, getState, observeState, runTask}: TaskRunner,
  {widget}: Services,
) {
  observeState(selectWidgetSnapshot, () => dispatch(publishWidget()));

  widget.registerTask(async () => {
    // Rejects after a failed read, so that the widget is not redrawn as signed out.
    await dispatch(loadState());
    if (selectIsSignedIn(getState())) {
      await runTask(refreshFriendStatuses());
    }
    return selectWidgetSnapshot(getState());
  });
}
