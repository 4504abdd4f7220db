import './mockNativeLibraries';
import {FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';
import {clock} from '../clock';
import {createSharing} from '../sharing';

function createAdapter(initialFiles = []) {
  const files = new Map(initialFiles);
  Object.assign(FileSystem, {
    exists: async () => files.size > 0,
    unlink: async () => files.clear(),
    mkdir: async () => {},
    writeFile: async (path, text) => files.set(path, text),
  });
  return {files, sharing: createSharing(clock, {recordError: jest.fn()})};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shares an export as a file that outlives the share sheet', async () => {
  const {files, sharing} = createAdapter();

  await sharing.shareJsonFile('export.json', '{"visits":[]}');

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/shared/export.json',
    type: 'application/json',
    failOnCancel: false,
  });
  expect(files.get('/cache/shared/export.json')).toBe('{"visits":[]}');
});

test('deletes the export after ten minutes', async () => {
  const {files, sharing} = createAdapter();
  await sharing.shareJsonFile('export.json', '{}');

  await jest.advanceTimersByTimeAsync(600_000);

  expect(files.size).toBe(0);
});

test('deletes an export that an earlier process left', async () => {
  const {files} = createAdapter([['/cache/shared/export.json', '{}']]);

  await jest.runAllTimersAsync();

  expect(files.size).toBe(0);
});
