import {useServices} from '../contexts/ServicesContext';
import {selectPermissions} from '../store/device/deviceSlice';
import {useAppSelector} from './useAppStore';
import {useAsyncAction} from './useAsyncAction';

/** Returns an action that opens the system settings page on which location can be allowed. */
export function useOpenLocationSettings(): () => Promise<void> {
  const {permissions} = useServices();
  const {isLocationServiceEnabled} = useAppSelector(selectPermissions);
  const [openSettings] = useAsyncAction(() =>
    permissions.openSettings(
      isLocationServiceEnabled ? 'app' : 'locationServices',
    ),
  );
  return openSettings;
}
