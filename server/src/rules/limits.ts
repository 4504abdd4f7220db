// Text lengths are in Unicode code points, as JSON Schema counts them.

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_TTL_MINUTES = 10;

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MIN_HANDLE_LENGTH = 3;
export const MAX_HANDLE_LENGTH = 20;
export const HANDLE_PATTERN = new RegExp(
  `^[a-z0-9_]{${MIN_HANDLE_LENGTH},${MAX_HANDLE_LENGTH}}$`,
);

export const MIN_WEEKLY_GOAL_DAYS = 1;
export const MAX_WEEKLY_GOAL_DAYS = 7;
export const DEFAULT_WEEKLY_GOAL_DAYS = 3;

export const MAX_FOLLOW_COUNT = 200;

export const MAX_GYM_COUNT = 3;
export const MAX_GYM_NAME_LENGTH = 40;
export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 300;
export const DEFAULT_RADIUS_M = 100;

export const MAX_DIARY_TEXT_LENGTH = 2000;
export const MAX_EXERCISE_COUNT = 100;
export const MAX_EXERCISE_NAME_LENGTH = 60;
export const MAX_SETS = 50;
export const MAX_REPS = 500;
export const MAX_WEIGHT_KG = 1000;
