/** What a fake phone keeps across app restarts: `sessionStorage` in the preview, a Map in tests. */
export interface DeviceMemory {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
}

export interface StoredValue<T> {
  get(): T;
  set(value: T): void;
}

export function createStoredValue<T>(
  memory: DeviceMemory,
  key: string,
  initialValue: T,
): StoredValue<T> {
  return {
    get() {
      const json = memory.getItem(key);
      return json === null ? initialValue : JSON.parse(json);
    },
    set: value => memory.setItem(key, JSON.stringify(value)),
  };
}
