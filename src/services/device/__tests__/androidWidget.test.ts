import {AppRegistry, NativeModules, Platform} from 'react-native';
import {parseDeepLink} from '../../../domain/deepLinks';
import {
  createSnapshot,
  createStatus,
  NOW,
} from '../../../widget/__tests__/fixtures';

// The library selects its native module when it is loaded.
Platform.OS = 'android';
NativeModules.AndroidWidget = {
  getWidgetInfo: async widgetName => [{widgetName, widgetId: 1}],
};
const {createAndroidWidget} = require('../androidWidget');

const TWO_AT_GYM = [
  createStatus('Maya Chen', 'atGym', 12),
  createStatus('Leo Martins', 'atGym', 60),
];

function createTestWidget() {
  const trees = {};
  NativeModules.AndroidWidget.drawWidgetById = (tree, widgetName) => {
    trees[widgetName] = tree;
  };
  const scheduleWakeUp = jest.fn();
  const widget = createAndroidWidget(
    {now: () => NOW, getTimeZone: () => 'Europe/Berlin'},
    {uses24HourClock: () => true},
    {scheduleWakeUp},
  );
  return {widget, trees, scheduleWakeUp};
}

async function drawWidgets(snapshot) {
  const {widget, trees} = createTestWidget();
  await widget.publishSnapshot(snapshot);
  return {small: trees.SmallFriendsWidget, medium: trees.MediumFriendsWidget};
}

function getTexts({props, children}) {
  return props.text ? [props.text] : children.flatMap(getTexts);
}

test('acceptance check 9: the Android widget draws 2 and both names', async () => {
  const {small} = await drawWidgets(createSnapshot(TWO_AT_GYM));

  expect(getTexts(small.light).join('|')).toBe(
    '2|at the\ngym now|Maya Chen|12 min|Leo Martins|60 min|Updated 18:42',
  );
});

test('acceptance check 9: the Android widget draws initials only', async () => {
  const snapshot = createSnapshot(TWO_AT_GYM, {initialsOnly: true});

  const {small} = await drawWidgets(snapshot);

  expect(getTexts(small.light)).toEqual(expect.arrayContaining(['MC', 'LM']));
  expect(JSON.stringify(small)).not.toMatch(/Maya|Leo/);
});

test('acceptance check 9: a tap on the Android widget opens Today', async () => {
  const {small} = await drawWidgets(createSnapshot(TWO_AT_GYM));

  const {clickAction, clickActionData} = small.light.props;

  expect(clickAction).toBe('OPEN_URI');
  expect(parseDeepLink(clickActionData.uri, 'https://gym.test')).toEqual({
    screen: 'Today',
  });
});

test('the medium widget draws six friends', async () => {
  const statuses = [...'ABCDEFG'].map(name => createStatus(name, 'none'));

  const {medium} = await drawWidgets(createSnapshot(statuses));

  const labels = getTexts(medium.light).filter(text => /^[A-Z]$/.test(text));
  expect(labels).toEqual(['A', 'B', 'C', 'D', 'E', 'F']);
});

test('draws a light and a dark variant', async () => {
  const {small} = await drawWidgets(null);

  expect(small.light.props.backgroundGradient.from).toBe('#FFFFFF');
  expect(small.dark.props.backgroundGradient.from).toBe('#0A1322');
});

test('draws the loaded snapshot when the launcher requests it', async () => {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const {widget, trees} = createTestWidget();
  widget.registerTask(async () => null);
  const runHeadlessTask = registerHeadlessTask.mock.lastCall[1]();

  await runHeadlessTask({
    widgetAction: 'WIDGET_ADDED',
    widgetName: 'SmallFriendsWidget',
  });

  expect(getTexts(trees.SmallFriendsWidget.light)).toEqual([
    'Sign in to see friends',
  ]);
});

test('schedules one wake-up for the first status that expires', async () => {
  const {widget, scheduleWakeUp} = createTestWidget();

  await widget.publishSnapshot(createSnapshot(TWO_AT_GYM));
  await widget.publishSnapshot(createSnapshot(TWO_AT_GYM));

  expect(scheduleWakeUp.mock.calls).toEqual([['widget', 5 * 60 * 60 * 1000]]);
});
