import {spawnSync} from 'node:child_process';
import {CRASHLYTICS_MODULE} from '../../src/services/device/identifiers';
import {findCaptures, readText, ROOT_DIRECTORY} from './projectFiles';

const RELEASE_SETTINGS = {
  CONFIGURATION: 'Release',
  API_URL: 'https://gym.test',
  ASSOCIATED_DOMAIN: 'gym.test',
  SUPPORT_EMAIL: 'help@gym.test',
  GEOLOCATION_LICENSE_IOS: 'license',
};

function runReleaseCheck(settings) {
  return spawnSync('ios/scripts/check-release-settings.sh', {
    cwd: ROOT_DIRECTORY,
    env: {PATH: process.env.PATH, ...settings},
    encoding: 'utf8',
  });
}

test('an iOS debug build needs no release settings', () => {
  expect(runReleaseCheck({CONFIGURATION: 'Debug'}).status).toBe(0);
});

test('an iOS release build accepts complete settings', () => {
  expect(runReleaseCheck(RELEASE_SETTINGS).status).toBe(0);
});

test.each([
  [{API_URL: ''}, 'API_URL is missing'],
  [{API_URL: 'http://gym.test'}, 'API_URL must be https://gym.test'],
  [{ASSOCIATED_DOMAIN: 'localhost'}, 'API_URL must be https://localhost'],
  [{GEOLOCATION_LICENSE_IOS: ''}, 'GEOLOCATION_LICENSE_IOS is missing'],
])('an iOS release build refuses %j', (settings, message) => {
  const {status, stderr} = runReleaseCheck({...RELEASE_SETTINGS, ...settings});

  expect(status).toBe(1);
  expect(stderr).toContain(message);
});

test('.env.example lists exactly the settings that the app and its builds read', () => {
  const usedKeys = [
    ['src/services/device/config.ts', /(?:Setting\('|Config\.)([A-Z_]+)/g],
    ['android/app/build.gradle', /env\.get\("(\w+)"\)/g],
    ['ios/GymCheckFriend/GymCheckFriend.entitlements', /\$\((\w+)\)/g],
    ['ios/GymCheckFriend/Info.plist', /\$\((\w+_IOS)\)/g],
  ].flatMap(([path, pattern]) => findCaptures(readText(path), pattern));

  expect(new Set(findCaptures(readText('.env.example'), /^(\w+)=/gm))).toEqual(
    new Set(usedKeys),
  );
});

test('Crashlytics has the native module name that the crash reporter looks up', () => {
  const moduleSource = readText(
    `node_modules/@react-native-firebase/crashlytics/specs/${CRASHLYTICS_MODULE}.ts`,
  );

  expect(moduleSource).toContain(`<Spec>('${CRASHLYTICS_MODULE}')`);
});
