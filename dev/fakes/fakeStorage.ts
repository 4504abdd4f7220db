import type {KeyValueStorage, TokenStorage} from '../../src/services/storage';
import {createStoredValue, type DeviceMemory} from './deviceMemory';

export function createFakeStorage(memory: DeviceMemory): KeyValueStorage {
  return {
    getMany: async keys =>
      Object.fromEntries(
        keys.map(key => [key, memory.getItem(`storage/${key}`)]),
      ),
    async setMany(entries) {
      for (const [key, value] of Object.entries(entries)) {
        memory.setItem(`storage/${key}`, value);
      }
    },
  };
}

export function createFakeTokenStorage(memory: DeviceMemory): TokenStorage {
  const token = createStoredValue<string | null>(memory, 'token', null);
  return {
    getToken: async () => token.get(),
    setToken: async value => token.set(value),
    clearToken: async () => token.set(null),
  };
}
