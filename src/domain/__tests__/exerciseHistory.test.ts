import {
  buildExerciseHistory,
  findLastLines,
  listNameCompletions,
  listRecentExercises,
} from '../exerciseHistory';

const createLine = (name, weightKg = 0) => ({name, sets: 3, reps: 5, weightKg});
const createHistory = (...days) =>
  buildExerciseHistory(days.map(exercises => ({exercises})));
const getNames = exercises => exercises.map(({name}) => name);

test('finds every line of an exercise on its last day', () => {
  const history = createHistory(
    [createLine('Squat', 70)],
    [createLine('Squat', 80), createLine('Row'), createLine('squat', 90)],
  );

  expect(findLastLines(history, 'Squat')).toMatchObject([
    {weightKg: 80},
    {weightKg: 90},
  ]);
});

test('finds an exercise whatever its case and spacing', () => {
  const history = createHistory([createLine('Back squat', 70)]);

  expect(findLastLines(history, ' BACK  squat ')).toMatchObject([
    {weightKg: 70},
  ]);
});

test('lists recent exercises once, latest day first', () => {
  const history = createHistory(
    [createLine('Row'), createLine('Squat')],
    [createLine('Squat'), createLine('Lunge')],
  );

  expect(getNames(listRecentExercises(history, []))).toEqual([
    'Squat',
    'Lunge',
    'Row',
  ]);
});

test('leaves excluded names out of the recent exercises', () => {
  const history = createHistory([createLine('Row'), createLine('Squat')]);

  expect(getNames(listRecentExercises(history, ['row ']))).toEqual(['Squat']);
});

test('suggests at most eight exercises', () => {
  const history = createHistory(
    [...'abcdefghij'].map(name => createLine(name)),
  );

  expect(listRecentExercises(history, [])).toHaveLength(8);
});

test('completes any part of a name, but not the whole name', () => {
  const history = createHistory([
    createLine('Squat'),
    createLine('Back squat'),
    createLine('Row'),
  ]);

  expect(getNames(listNameCompletions(history, 'SQUAT'))).toEqual([
    'Back squat',
  ]);
});
