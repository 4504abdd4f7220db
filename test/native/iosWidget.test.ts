/** @jest-environment node */
import {NativeModules} from 'react-native';
import {parse as parseYaml} from 'yaml';
import {parseDeepLink} from '../../src/domain/deepLinks';
import {MAX_VISIT_MINUTES} from '../../src/domain/rules';
import {createIosWidget} from '../../src/services/device/iosWidget';
import {darkTheme, lightTheme} from '../../src/theme';
import {
  createSnapshot,
  createStatus,
} from '../../src/widget/__tests__/fixtures';
import {
  findCaptures,
  listNativeFiles,
  parseSource,
  readText,
} from './projectFiles';

const widgetSource = listNativeFiles(/FriendsWidget\/.+\.swift$/)
  .map(readText)
  .join('\n');
const openApi = parseYaml(readText('server/openapi.yaml'));
const {schemas} = openApi.components;

const SWIFT_TYPES = {
  string: 'String',
  integer: 'Int',
  Uuid: 'String',
  StatusState: 'StatusState',
  Timestamp: 'Date',
  NullableTimestamp: 'Date?',
};

function getDeclaration(typeName) {
  return parseSource(
    'swift',
    readText('ios/FriendsWidget/WidgetSnapshot.swift'),
  )
    .children()
    .find(node => node.field('name')?.text() === typeName)
    .text();
}

/** Returns the [name, type] pairs of a Swift struct. */
function getFields(typeName) {
  const matches = getDeclaration(typeName).matchAll(
    /(?:let|var) (\w+): (\S+)/g,
  );
  return Array.from(matches, ([, name, type]) => [name, type]);
}

/** Returns a Jest matcher for the non-null JSON that decodes as `swiftType`. */
function createMatcher(swiftType) {
  const typeName = swiftType.replace('?', '');
  if (typeName.startsWith('[')) {
    return [createMatcher(typeName.slice(1, -1))];
  }
  const scalarMatchers = {
    String: expect.any(String),
    StatusState: expect.any(String),
    Int: expect.any(Number),
    Bool: expect.any(Boolean),
    Date: expect.stringMatching(schemas.Timestamp.pattern),
  };
  return (
    scalarMatchers[typeName] ??
    Object.fromEntries(
      getFields(typeName).map(([name, type]) => [name, createMatcher(type)]),
    )
  );
}

function createTestWidget() {
  const bridge = {publishSnapshot: jest.fn(), clearSnapshot: jest.fn()};
  NativeModules.WidgetBridge = bridge;
  return {bridge, widget: createIosWidget('https://gym.test')};
}

test('the published snapshot has each field that Swift decodes', async () => {
  const {bridge, widget} = createTestWidget();

  await widget.publishSnapshot(createSnapshot([createStatus('Maya', 'atGym')]));

  const [snapshotJson] = bridge.publishSnapshot.mock.lastCall;
  expect(JSON.parse(snapshotJson)).toMatchObject(
    createMatcher('WidgetSnapshot'),
  );
});

test('Swift accepts null in the nullable snapshot fields', () => {
  expect(getFields('WidgetSnapshot')).toContainEqual(['updatedAt', 'Date?']);
  expect(getFields('WidgetFriend')).toContainEqual(['since', 'Date?']);
});

test('a null snapshot clears the stored one', async () => {
  const {bridge, widget} = createTestWidget();

  await widget.publishSnapshot(null);

  expect(bridge.clearSnapshot).toHaveBeenCalledTimes(1);
});

test.each(getFields('FriendStatus'))(
  'the API always sends FriendStatus.%s, as %s',
  (name, swiftType) => {
    const {type, $ref} = schemas.FriendStatus.properties[name];

    expect(schemas.FriendStatus.required).toContain(name);
    expect(SWIFT_TYPES[type ?? $ref.split('/').pop()]).toBe(swiftType);
  },
);

test('Swift decodes the response type of the path that it requests', () => {
  const [path] = findCaptures(widgetSource, /apiUrl \+ "(.+?)"/g);
  const {content} = openApi.paths[path].get.responses[200];

  expect(content['application/json'].schema.$ref).toMatch(/FriendStatusList$/);
  expect(getFields('FriendStatusList').map(([name]) => name)).toEqual(
    schemas.FriendStatusList.required,
  );
});

test('Swift knows each status state of the API', () => {
  const rawValues = findCaptures(
    getDeclaration('StatusState'),
    /^ +case (?:\w+ = ")?(\w+)/gm,
  );

  expect(rawValues).toEqual(schemas.StatusState.enum);
});

test('Swift applies the same visit cap as the shared rules', () => {
  expect(widgetSource).toContain(
    `maxVisitMinutes: Double = ${MAX_VISIT_MINUTES}\n`,
  );
});

test('acceptance check 9: a tap on the iOS widget opens Today', () => {
  const [url] = findCaptures(widgetSource, /widgetURL\(URL\(string: "(.+?)"/g);

  expect(parseDeepLink(url, 'https://gym.test')).toEqual({screen: 'Today'});
});

test.each([
  ['WidgetBridge.m', /RCT_EXTERN_METHOD\(([^]+?reject)\)/g, /(\w+):/g],
  ['WidgetBridge.swift', /@objc func ([^)]+)/g, /(?<!_ )\b(\w+)[(:]/g],
])(
  '%s has the selectors that JavaScript calls',
  (fileName, methodPattern, labelPattern) => {
    const source = readText(`ios/GymCheckFriend/${fileName}`);

    const selectors = findCaptures(source, methodPattern).map(method =>
      findCaptures(method, labelPattern).join(':'),
    );

    expect(selectors).toEqual([
      'publishSnapshot:apiUrl:resolve:reject',
      'clearSnapshot:reject',
    ]);
  },
);

test.each([...new Set(findCaptures(widgetSource, /\bColor\("(\w+)"\)/g))])(
  'the color asset %s matches both themes',
  name => {
    const asset = JSON.parse(
      readText(
        `ios/FriendsWidget/Assets.xcassets/${name}.colorset/Contents.json`,
      ),
    );

    const hexColors = asset.colors.map(({color}) => {
      const {red, green, blue} = color.components;
      return `#${red}${green}${blue}`.replaceAll('0x', '');
    });

    expect(hexColors).toEqual([
      lightTheme.colors[name],
      darkTheme.colors[name],
    ]);
  },
);
