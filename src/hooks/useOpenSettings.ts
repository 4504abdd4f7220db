import {useServices} from '../contexts/ServicesContext';
import {useAsyncAction} from './useAsyncAction';

/** Returns an action that opens the app's page in the system settings. */
export function useOpenSettings(): () => Promise<void> {
  const {permissions} = useServices();
  const [openSettings] = useAsyncAction(() => permissions.openSettings());
  return openSettings;
}
