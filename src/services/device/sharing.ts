import {Dirs, FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';
import type {Unsubscribe} from '../../domain/emitter';
import {MINUTE_MS} from '../../domain/rules';
import type {Clock, CrashReporter, Sharing} from '../system';

// On Android the receiving app reads the file after the share sheet has closed.
const FILE_RETENTION_MS = 10 * MINUTE_MS;

export function createSharing(
  clock: Clock,
  {recordError}: CrashReporter,
): Sharing {
  const directory = `${Dirs.CacheDir}/shared`;

  async function deleteSharedFiles(): Promise<void> {
    if (await FileSystem.exists(directory)) {
      await FileSystem.unlink(directory);
    }
  }

  // The previous process may have ended before its timer fired.
  let deletion = deleteSharedFiles().catch(recordError);
  let cancelDeletionTimer: Unsubscribe | undefined;

  function scheduleDeletion(): void {
    const deadline = new Date(clock.now().getTime() + FILE_RETENTION_MS);
    cancelDeletionTimer = clock.setTimer(deadline, () => {
      deletion = deleteSharedFiles().catch(recordError);
    });
  }

  return {
    async shareText(text) {
      await Share.open({message: text, failOnCancel: false});
    },

    async shareJsonFile(fileName, json) {
      cancelDeletionTimer?.();
      await deletion;
      const path = `${directory}/${fileName}`;
      try {
        // mkdir rejects on Android if the directory exists.
        await deleteSharedFiles();
        await FileSystem.mkdir(directory);
        await FileSystem.writeFile(path, json);
        await Share.open({
          url: `file://${path}`,
          type: 'application/json',
          failOnCancel: false,
        });
      } finally {
        scheduleDeletion();
      }
    },
  };
}
