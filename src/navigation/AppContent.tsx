import {useAppDispatch, useAppSelector} from '../hooks/useAppStore';
import LaunchScreen from '../screens/LaunchScreen';
import RecoveryScreen from '../screens/RecoveryScreen';
import {selectLoadStatus} from '../store/device/deviceSlice';
import {runBestEffort} from '../store/errorReporting';
import {loadState} from '../store/persistence/persistenceThunks';
import AppNavigator from './AppNavigator';

/** Shows the screens only once the stored state has loaded. */
const AppContent = () => {
  const dispatch = useAppDispatch();

  switch (useAppSelector(selectLoadStatus)) {
    case 'loading':
      return <LaunchScreen />;
    case 'failed':
      return (
        <RecoveryScreen
          title="We couldn’t open your data"
          message="Nothing has been deleted. Try again, and if that doesn’t help, update the app or restart your phone."
          onRetry={() => dispatch(runBestEffort(loadState()))}
        />
      );
    case 'ready':
      return <AppNavigator />;
  }
};

export default AppContent;
