import {parse} from '@bacons/xcode/json';
import {basename, dirname} from 'node:path';
import {displayName, name as moduleName} from '../../app.json';
import {version} from '../../package.json';
import {URL_SCHEME} from '../../src/domain/deepLinks';
import {
  APP_GROUP,
  KEYCHAIN_SERVICE,
} from '../../src/services/device/identifiers';
import {
  findCaptures,
  listNativeFiles,
  readPlist,
  readText,
} from './projectFiles';

const projectText = readText('ios/GymCheckFriend.xcodeproj/project.pbxproj');
const {objects, rootObject} = parse(projectText);
const [app, widget] = objects[rootObject].targets.map(id => objects[id]);
const appInfo = readPlist('ios/GymCheckFriend/Info.plist');

function listPhaseFiles(target, phaseType) {
  return target.buildPhases
    .filter(id => objects[id].isa === phaseType)
    .flatMap(id => objects[id].files)
    .map(id => basename(objects[objects[id].fileRef].path))
    .sort();
}

function listFileNames(pattern) {
  return listNativeFiles(new RegExp(pattern))
    .map(path => basename(path))
    .sort();
}

test('each object that the Xcode project references exists', () => {
  const ids = findCaptures(projectText, /\b([0-9A-F]{24})\b/g);

  expect(ids.filter(id => !objects[id])).toEqual([]);
});

test('the app builds and embeds the widget extension', () => {
  expect(objects[objects[app.dependencies[0]].target]).toBe(widget);
  expect(listPhaseFiles(app, 'PBXCopyFilesBuildPhase')).toEqual([
    'FriendsWidgetExtension.appex',
  ]);
});

describe.each([
  ['GymCheckFriend', 'com.gymcheckfriend', app],
  ['FriendsWidget', 'com.gymcheckfriend.widget', widget],
])('the %s target', (directory, bundleId, target) => {
  const entitlementsPath = `${directory}/${directory}.entitlements`;

  test('compiles each of its source files', () => {
    expect(listPhaseFiles(target, 'PBXSourcesBuildPhase')).toEqual(
      listFileNames(`^ios/(${directory}|Shared)/.+\\.(swift|m)$`),
    );
  });

  test('bundles its assets and privacy manifest', () => {
    expect(listPhaseFiles(target, 'PBXResourcesBuildPhase')).toEqual(
      listFileNames(`^ios/${directory}/.+\\.(xcassets|xcprivacy)$`),
    );
  });

  test('has its identifier, Info.plist and entitlements in both configurations', () => {
    const {buildConfigurations} = objects[target.buildConfigurationList];
    const expected = {
      PRODUCT_BUNDLE_IDENTIFIER: bundleId,
      INFOPLIST_FILE: `${directory}/Info.plist`,
      CODE_SIGN_ENTITLEMENTS: entitlementsPath,
    };

    expect(
      buildConfigurations.map(id => objects[id].buildSettings),
    ).toMatchObject([expected, expected]);
  });

  test('is entitled to the app group', () => {
    expect(readPlist(`ios/${entitlementsPath}`)).toMatchObject({
      'com.apple.security.application-groups': [APP_GROUP],
    });
  });
});

test.each([
  ['Shared/WidgetStorage.swift', `appGroup = "${APP_GROUP}"`],
  ['FriendsWidget/SnapshotLoader.swift', `Service = "${KEYCHAIN_SERVICE}"`],
  ['GymCheckFriend/AppDelegate.swift', `withModuleName: "${moduleName}"`],
  ['Config.xcconfig', `MARKETING_VERSION = ${version}\n`],
])('%s has the same value as the JavaScript: %s', (path, expected) => {
  expect(readText(`ios/${path}`)).toContain(expected);
});

test('Info.plist declares the name, URL scheme, icon font and background modes', () => {
  expect(appInfo).toMatchObject({
    CFBundleDisplayName: displayName,
    CFBundleURLTypes: [{CFBundleURLSchemes: [URL_SCHEME.replace('://', '')]}],
    UIAppFonts: ['MaterialDesignIcons.ttf'],
    UIBackgroundModes: ['fetch', 'location'],
    BGTaskSchedulerPermittedIdentifiers: ['com.transistorsoft.fetch'],
  });
});

test.each([
  ['LocationWhenInUse', 'NSLocationWhenInUseUsageDescription'],
  ['LocationAlways', 'NSLocationAlwaysAndWhenInUseUsageDescription'],
  ['LocationAccuracy', 'NSLocationTemporaryUsageDescriptionDictionary'],
])('the %s permission has its handler and usage text', (handler, key) => {
  expect(readText('ios/Podfile')).toContain(`'${handler}'`);
  expect(JSON.stringify(appInfo[key])).toContain('gym');
});

// App Store Connect requires the text for each linked API, even if it is never called.
test('the photo library, which react-native-share links, has a usage text', () => {
  expect(appInfo.NSPhotoLibraryUsageDescription).toContain('photos');
});

test('each image that an asset catalog names exists', () => {
  const namedPaths = listNativeFiles(/Contents\.json$/).flatMap(path =>
    (JSON.parse(readText(path)).images ?? []).map(
      ({filename}) => `${dirname(path)}/${filename}`,
    ),
  );

  expect(namedPaths.sort()).toEqual(listNativeFiles(/^ios.+\.png$/).sort());
});
