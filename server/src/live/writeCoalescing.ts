import type {Writable} from 'node:stream';

/**
 * Holds the writes to `stream` until the running code returns, so that an
 * arrival's status and notification reach a friend in one system call.
 */
export function coalesceWrites(stream: Writable): void {
  if (stream.writableCorked === 0) {
    stream.cork();
    queueMicrotask(() => stream.uncork());
  }
}
