import {basename} from 'node:path';
import {displayName, name as moduleName} from '../../app.json';
import {createInviteUrl, URL_SCHEME} from '../../src/domain/deepLinks';
import {
  ANDROID_WIDGET_NAMES,
  NOTIFICATION_ICON,
} from '../../src/services/device/identifiers';
import {darkTheme, lightTheme} from '../../src/theme';
import {findCaptures, listNativeFiles, readText, readXml} from './projectFiles';

const MAIN = 'android/app/src/main';
const SOURCES = `${MAIN}/java/com/gymcheckfriend`;
const [manifest] = readXml(`${MAIN}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;
const permissions = manifest['uses-permission'].map(({name}) => name);
const buildScript = readText('android/app/build.gradle');

/** Returns each resource of the app as "type/name". */
function listResources() {
  return listNativeFiles(/\/res\/.+\.\w+$/).flatMap(path => {
    const [, type] = path.match(/\/res\/([a-z]+)/);
    if (type !== 'values') {
      return `${type}/${basename(path).split('.')[0]}`;
    }
    return Object.entries(readXml(path).resources[0]).flatMap(([tag, items]) =>
      items.map(({name}) => `${tag}/${name}`),
    );
  });
}

test('the application id is com.gymcheckfriend', () => {
  expect(buildScript).toContain('applicationId "com.gymcheckfriend"');
});

test('the activity starts the component that app.json names', () => {
  expect(readText(`${SOURCES}/MainActivity.kt`)).toContain(`"${moduleName}"`);
});

test('the launcher shows the display name', () => {
  expect(readText(`${MAIN}/res/values/strings.xml`)).toContain(
    `"app_name">${displayName}<`,
  );
});

test('declares each permission that the app requests', () => {
  const adapterSource = readText('src/services/device/permissions.ts');
  const requested = [
    ...findCaptures(adapterSource, /\bANDROID\.(\w+)/g),
    'POST_NOTIFICATIONS',
  ].map(name => `android.permission.${name}`);

  expect(new Set(requested).size).toBe(4);
  expect(permissions).toEqual(expect.arrayContaining(requested));
});

test('the foreground service has the specialUse type and its permission', () => {
  expect(application.service).toMatchObject([
    {
      name: 'app.notifee.core.ForegroundService',
      foregroundServiceType: 'specialUse',
    },
  ]);
  expect(permissions).toContain(
    'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  );
});

test('the activity handles the URL scheme and invite links', () => {
  const [customLink, {scheme, host, pathPrefix}] = application.activity[0][
    'intent-filter'
  ].flatMap(filter => filter.data ?? []);

  expect(`${customLink.scheme}://`).toBe(URL_SCHEME);
  expect(`${scheme}://${host}${pathPrefix}maya`).toBe(
    createInviteUrl(`https://${host}`, 'maya'),
  );
});

test.each(Object.values(ANDROID_WIDGET_NAMES))(
  '%s has a receiver and a provider class',
  widgetName => {
    expect(application.receiver.map(({name}) => name)).toContain(
      `.widget.${widgetName}`,
    );
    expect(readText(`${SOURCES}/widget/${widgetName}.kt`)).toContain(
      `class ${widgetName} : RNWidgetProvider()`,
    );
  },
);

test('each referenced resource exists, except those of AppCompat', () => {
  const references = listNativeFiles(/^android.+\.xml$/).flatMap(path =>
    findCaptures(readText(path), /[">]@(\w+\/(?!abc_)\w+)/g),
  );
  const resources = [...listResources(), 'layout/rn_widget'];

  expect(references.filter(name => !resources.includes(name))).toEqual([]);
});

test('the notification icon exists', () => {
  expect(listResources()).toContain(`drawable/${NOTIFICATION_ICON}`);
});

test('the build script defines each manifest placeholder that no plugin does', () => {
  const placeholders = findCaptures(
    readText(`${MAIN}/AndroidManifest.xml`),
    /\$\{(\w+)\}/g,
  );

  const undefinedNames = placeholders.filter(
    name => !buildScript.includes(`${name}:`),
  );

  expect(new Set(undefinedNames)).toEqual(
    new Set(['applicationId', 'usesCleartextTraffic']),
  );
});

test.each([
  ['values', lightTheme.colors],
  ['values-night', darkTheme.colors],
])('the colors in %s match the theme', (directory, colors) => {
  const [{color}] = readXml(`${MAIN}/res/${directory}/colors.xml`).resources;

  expect(color).toEqual([
    {name: 'app_background', '#text': colors.gradientStart},
    {name: 'app_primary', '#text': colors.primary},
  ]);
});

test('the installed widget library gives its images random names', () => {
  const source = readText(
    'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java',
  );

  expect(source).toContain('prefix + java.util.UUID.randomUUID() + ".png"');
});
