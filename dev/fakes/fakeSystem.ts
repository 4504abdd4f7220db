import {createEmitter} from '../../src/domain/emitter';
import type {
  AppLifecycle,
  BackgroundFetch,
  CrashReporter,
  Links,
  Sharing,
} from '../../src/services/system';

export function createFakeLifecycle(isInitiallyForeground: boolean) {
  const changes = createEmitter<boolean>();
  let isForeground = isInitiallyForeground;
  const lifecycle: AppLifecycle = {
    isForeground: () => isForeground,
    onForegroundChange: changes.subscribe,
  };
  return {
    ...lifecycle,
    setForeground(value: boolean): Promise<void> {
      isForeground = value;
      return changes.emit(value);
    },
  };
}

export function createFakeBackgroundFetch() {
  const tasks = createEmitter();
  const wakeUps: {reason: string; delayMs: number}[] = [];
  const backgroundFetch: BackgroundFetch = {
    registerTask: tasks.subscribe,
    async scheduleWakeUp(reason, delayMs) {
      wakeUps.push({reason, delayMs});
    },
  };
  return {...backgroundFetch, wakeUps, runTask: tasks.emit};
}

export function createFakeLinks(initialUrl: string | null) {
  const urls = createEmitter<string>();
  const openedUrls: string[] = [];
  const links: Links = {
    getInitialUrl: async () => initialUrl,
    onUrl: urls.subscribe,
    async openUrl(url) {
      openedUrls.push(url);
    },
  };
  return {...links, openedUrls, receiveUrl: urls.emit};
}

export function createFakeSharing() {
  const sharedTexts: string[] = [];
  const sharedFiles: {fileName: string; json: string}[] = [];
  const sharing: Sharing = {
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareJsonFile(fileName, json) {
      sharedFiles.push({fileName, json});
    },
  };
  return {...sharing, sharedTexts, sharedFiles};
}

export function createFakeCrashReporter() {
  const errors: unknown[] = [];
  const crashReporter: CrashReporter = {
    recordError: error => errors.push(error),
  };
  return {...crashReporter, errors};
}
