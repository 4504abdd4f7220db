import {useServices} from '../contexts/ServicesContext';
import type {Services} from '../services';
import {useAsyncAction} from './useAsyncAction';

export type SettingsPage = Parameters<
  Services['permissions']['openSettings']
>[0];

/** Returns an action that opens `page` of the system settings. */
export function useOpenSettings(page: SettingsPage): () => Promise<void> {
  const {permissions} = useServices();
  const [openSettings] = useAsyncAction(() => permissions.openSettings(page));
  return openSettings;
}
