import {RefreshControl} from 'react-native';
import {syncWithServer} from '../store/sync/refreshThunks';
import {useAppTheme} from '../theme';
import {useAppDispatch} from './useAppStore';
import {useAsyncAction} from './useAsyncAction';

/** Returns a refresh of all server data, and a pull-to-refresh control that runs it. */
export function useRefresh() {
  const dispatch = useAppDispatch();
  const {colors} = useAppTheme();
  const [refreshData, isRefreshing] = useAsyncAction(() =>
    dispatch(syncWithServer()),
  );

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
  return {refreshData, isRefreshing, refreshControl};
}
