import {addMilliseconds} from '../src/clock.ts';
import {MINUTE_MS} from '../src/rules/durations.ts';
import {addLocalDays, getLocalDate, toInstant} from '../src/rules/localTime.ts';
import type {DiaryEntryInput, Exercise} from '../src/schema.generated.ts';
import {putDiaryEntry} from '../src/services/diaryEntries.ts';
import {putGym} from '../src/services/gyms.ts';
import {putVisit} from '../src/services/visits.ts';
import type {DevContext} from './devContext.ts';
import {createSeededUuid} from './simulation.ts';

type Workout = Pick<DiaryEntryInput, 'text' | 'exercises'>;

const GYM_ID = createSeededUuid('gym');

// One character a day, from yesterday backwards; "x" is a visit. The current
// streak is 3 and the longest is 9.
const ATTENDANCE = `
  xxx.x.x .xx.x.x .xx.x.x x.x.x.x .x..xxx xxxxxx. .x.x.x.
  xx.x.x. x..x.x. xx.x..x .x.x... x.xx.x. x.x..x. ...x.x.
  x.x.xx. .x..x.x .x.x..x ..x..x. x..x.x. ..x...x .x..x..
`.replace(/\s/g, '');

const LEG_WORKOUT: Workout = {
  text: 'Leg day. Squats felt solid, so a little more weight next time.',
  exercises: [
    {name: 'Back squat', sets: 4, reps: 6, weightKg: 85},
    {name: 'Romanian deadlift', sets: 3, reps: 10, weightKg: 70},
    {name: 'Leg press', sets: 3, reps: 12, weightKg: 140},
  ],
};

const PUSH_WORKOUT: Workout = {
  text: 'Push day with Maya. The last bench set was slow but clean.',
  exercises: [
    {name: 'Bench press', sets: 4, reps: 8, weightKg: 62.5},
    {name: 'Overhead press', sets: 3, reps: 8, weightKg: 37.5},
    {name: 'Dips', sets: 3, reps: 12, weightKg: 0},
  ],
};

const PULL_WORKOUT: Workout = {
  text: 'Back and arms, then ten easy minutes on the rower.',
  exercises: [
    {name: 'Deadlift', sets: 3, reps: 5, weightKg: 110},
    {name: 'Pull-ups', sets: 4, reps: 7, weightKg: 0},
    {name: 'Seated row', sets: 3, reps: 10, weightKg: 55},
  ],
};

function getWorkout(visitIndex: number): Workout {
  switch (visitIndex % 3) {
    case 0:
      return PUSH_WORKOUT;
    case 1:
      return LEG_WORKOUT;
    default:
      return PULL_WORKOUT;
  }
}

/** Weights rise by 2.5 kg a month. */
function backdateExercise(exercise: Exercise, daysAgo: number): Exercise {
  const weightKg = exercise.weightKg - 2.5 * Math.floor(daysAgo / 30);
  return {...exercise, weightKg: Math.max(weightKg, 0)};
}

async function seedDay(
  context: DevContext,
  userId: string,
  daysAgo: number,
  visitIndex: number,
): Promise<void> {
  const {clock, timeZone} = context;
  const localDate = addLocalDays(getLocalDate(clock.now(), timeZone), -daysAgo);
  const time = {
    hour: visitIndex % 4 === 2 ? 7 : 18,
    minute: (daysAgo * 13) % 50,
  };
  const start = toInstant(localDate, time, timeZone);
  const minutes = 45 + ((daysAgo * 23) % 41);
  const end = addMilliseconds(start, minutes * MINUTE_MS).toISOString();
  await putVisit(context, userId, createSeededUuid(`visit ${daysAgo}`), {
    gymId: GYM_ID,
    start: start.toISOString(),
    end,
    source: visitIndex % 9 === 4 ? 'manual' : 'auto',
    localDate,
    timeZone,
    updatedAt: end,
  });

  const hasDiaryEntry = visitIndex % 4 !== 3;
  if (hasDiaryEntry) {
    const {text, exercises} = getWorkout(visitIndex);
    await putDiaryEntry(context, userId, createSeededUuid(`diary ${daysAgo}`), {
      localDate,
      text,
      exercises: exercises.map(exercise => backdateExercise(exercise, daysAgo)),
      updatedAt: end,
    });
  }
}

export async function seedDemoHistory(
  context: DevContext,
  userId: string,
): Promise<void> {
  await putGym(context, userId, GYM_ID, {
    name: 'Harbor Fitness',
    lat: 53.5436,
    lng: 9.9885,
    radiusM: 100,
    autoRecord: true,
  });
  const visitDays = [...ATTENDANCE].flatMap((mark, index) =>
    mark === 'x' ? [index + 1] : [],
  );
  for (const [visitIndex, daysAgo] of visitDays.entries()) {
    await seedDay(context, userId, daysAgo, visitIndex);
  }
}
