import {createEmitter} from '../../src/domain/emitter';
import type {
  PermissionName,
  PermissionState,
  PermissionStatus,
} from '../../src/domain/types';
import type {Permissions} from '../../src/services/location';
import {createStoredValue, type DeviceMemory} from './deviceMemory';

export const GRANTED_PERMISSIONS: PermissionState = {
  locationWhileUsing: 'granted',
  locationAlways: 'granted',
  notifications: 'granted',
  isLocationPrecise: true,
  isLocationServiceEnabled: true,
};

export const NEW_INSTALL_PERMISSIONS: PermissionState = {
  ...GRANTED_PERMISSIONS,
  locationWhileUsing: 'denied',
  locationAlways: 'denied',
  notifications: 'denied',
};

export function createFakePermissions(memory: DeviceMemory) {
  const state = createStoredValue(
    memory,
    'permissions',
    NEW_INSTALL_PERMISSIONS,
  );
  const changes = createEmitter();
  /** What the user answers to each prompt; by default, `granted`. */
  const answers: Partial<Record<PermissionName, PermissionStatus>> = {};
  /** Each prompt and each opening of the system settings, in order. */
  const requests: (PermissionName | 'settings')[] = [];

  function setState(update: Partial<PermissionState>): Promise<void> {
    state.set({...state.get(), ...update});
    return changes.emit();
  }

  const permissions: Permissions = {
    checkPermissions: async () => state.get(),
    async requestPermission(name) {
      requests.push(name);
      if (state.get()[name] === 'denied') {
        await setState({[name]: answers[name] ?? 'granted'});
      }
      return state.get()[name];
    },
    onLocationAccessChange: changes.subscribe,
    async openSettings() {
      requests.push('settings');
    },
  };

  return {...permissions, answers, requests, getState: state.get, setState};
}
