import {shallowEqual} from 'react-redux';
import type {KeyValueStorage} from '../../services/storage';
import type {RootState} from '../rootReducer';
import {
  joinState,
  MANIFEST_KEY,
  splitState,
  STORAGE_VERSION,
  type Manifest,
} from './storageFormat';

export interface StateStorage {
  /** Resolves to no slices on first launch. Rejects if any stored value is unreadable. */
  readState(): Promise<Partial<RootState>>;
  /** Writes the values that changed, in one transaction. Calls must not overlap. */
  writeState(state: RootState): Promise<void>;
}

export function createStateStorage(storage: KeyValueStorage): StateStorage {
  let storedValues = new Map<string, unknown>();

  async function readManifest(): Promise<Manifest | null> {
    const json = (await storage.getMany([MANIFEST_KEY]))[MANIFEST_KEY];
    return typeof json === 'string' ? JSON.parse(json) : null;
  }

  return {
    async readState() {
      const manifest = await readManifest();
      if (manifest === null) {
        return {};
      }
      if (manifest.version > STORAGE_VERSION) {
        throw new Error(
          `Unsupported storage version ${manifest.version}; expected <= ${STORAGE_VERSION}`,
        );
      }
      const jsonByKey = await storage.getMany(manifest.keys);
      storedValues = new Map(
        manifest.keys.map(key => {
          const json = jsonByKey[key];
          if (!json) {
            throw new Error(`Storage has no value for manifest key "${key}"`);
          }
          return [key, JSON.parse(json)];
        }),
      );
      return joinState(storedValues);
    },

    async writeState(state) {
      const values = splitState(state);
      const entries: Record<string, string> = {};
      for (const [key, value] of values) {
        if (!shallowEqual(value, storedValues.get(key))) {
          entries[key] = JSON.stringify(value);
        }
      }
      // Overwriting erases an unused chunk in the same transaction, which a removal would not.
      for (const key of storedValues.keys()) {
        if (!values.has(key)) {
          entries[key] = '[]';
        }
      }
      if (Object.keys(entries).length > 0) {
        const manifest: Manifest = {
          version: STORAGE_VERSION,
          keys: Array.from(values.keys()),
        };
        await storage.setMany({
          ...entries,
          [MANIFEST_KEY]: JSON.stringify(manifest),
        });
        storedValues = values;
      }
    },
  };
}
