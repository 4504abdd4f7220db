import {Writable} from 'node:stream';
import {expect, test} from 'vitest';
import {coalesceWrites} from '../src/live/writeCoalescing.ts';

test('consecutive writes reach the stream as one batch, in order', async () => {
  const batches = [];
  const stream = new Writable({
    writev(chunks, callback) {
      batches.push(chunks.map(({chunk}) => String(chunk)));
      callback();
    },
  });

  for (const frame of ['status', 'notification']) {
    coalesceWrites(stream);
    stream.write(frame);
  }

  await expect.poll(() => batches).toEqual([['status', 'notification']]);
});
