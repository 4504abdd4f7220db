export type Unsubscribe = () => void;

interface Emitter<T> {
  subscribe(listener: (value: T) => unknown): Unsubscribe;
  /** Calls each listener synchronously and resolves when all have finished. */
  emit(value: T): Promise<void>;
}

export function createEmitter<T = void>(): Emitter<T> {
  const listeners = new Set<(value: T) => unknown>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async emit(value) {
      await Promise.all(Array.from(listeners).map(listener => listener(value)));
    },
  };
}
