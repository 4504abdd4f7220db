import {expect, test} from 'vitest';
import * as limits from '../../src/rules/limits.ts';
import {SCHEMAS} from '../support/openapi.ts';

test.each([
  ['UserUpdate', 'handle', {pattern: limits.HANDLE_PATTERN.source}],
  ['UserUpdate', 'displayName', {maxLength: limits.MAX_DISPLAY_NAME_LENGTH}],
  [
    'UserUpdate',
    'weeklyGoalDays',
    {
      minimum: limits.MIN_WEEKLY_GOAL_DAYS,
      maximum: limits.MAX_WEEKLY_GOAL_DAYS,
    },
  ],
  ['GymInput', 'name', {maxLength: limits.MAX_GYM_NAME_LENGTH}],
  [
    'GymInput',
    'radiusM',
    {minimum: limits.MIN_RADIUS_M, maximum: limits.MAX_RADIUS_M},
  ],
  ['DiaryEntryInput', 'text', {maxLength: limits.MAX_DIARY_TEXT_LENGTH}],
  ['DiaryEntryInput', 'exercises', {maxItems: limits.MAX_EXERCISE_COUNT}],
  ['Exercise', 'name', {maxLength: limits.MAX_EXERCISE_NAME_LENGTH}],
  ['Exercise', 'sets', {maximum: limits.MAX_SETS}],
  ['Exercise', 'reps', {maximum: limits.MAX_REPS}],
  ['Exercise', 'weightKg', {maximum: limits.MAX_WEIGHT_KG}],
])(
  'openapi.yaml gives %s.%s the shared limit',
  (schemaName, field, expected) => {
    expect(SCHEMAS[schemaName].properties[field]).toMatchObject(expected);
  },
);
