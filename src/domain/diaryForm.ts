import * as v from 'valibot';
import {
  EXERCISE_FIELDS,
  MAX_DRAFT_NAME_LENGTH,
  MAX_DRAFT_TEXT_LENGTH,
} from './diaryFormValues';
import {formatCount, formatNumber} from './format';
import {
  MAX_DIARY_TEXT_LENGTH,
  MAX_EXERCISE_NAME_LENGTH,
  MAX_REPS,
  MAX_SETS,
  MAX_WEIGHT_KG,
  normalizeName,
} from './rules';

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;
const BLANK_OR_DECIMAL = /^(\d+(\.\d*)?|\.\d+)?$/;
const THIRD_DECIMAL = /\.\d{3}/;

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

function getLengthError(
  text: string,
  maxLength: number,
  maxDraftLength: number,
): string | undefined {
  const length = countCodePoints(text);
  if (length <= maxLength) {
    return undefined;
  }
  const message = `That’s ${formatCount(length - maxLength, 'character')} too long. Shorten it to save.`;
  return length > maxDraftLength
    ? `${message} A draft keeps only the first ${formatNumber(maxDraftLength)}.`
    : message;
}

export function getTextLengthError(text: string): string | undefined {
  return getLengthError(text, MAX_DIARY_TEXT_LENGTH, MAX_DRAFT_TEXT_LENGTH);
}

export function getNameLengthError(name: string): string | undefined {
  return getLengthError(
    normalizeName(name),
    MAX_EXERCISE_NAME_LENGTH,
    MAX_DRAFT_NAME_LENGTH,
  );
}

/** Returns a validation action that fails with the result of `getError`, if there is one. */
function createCheck(getError: (input: string) => string | undefined) {
  return v.rawCheck<string>(({dataset, addIssue}) => {
    const message = dataset.typed && getError(dataset.value);
    if (message) {
      addIssue({message});
    }
  });
}

function createCountSchema(label: string, maxCount: number) {
  const message = `${label} must be a whole number from 1 to ${maxCount}.`;
  return v.pipe(
    v.string(),
    v.trim(),
    v.digits(message),
    v.transform(Number),
    v.minValue(1, message),
    v.maxValue(maxCount, message),
  );
}

const weightSchema = v.pipe(
  v.string(),
  v.transform(input => input.trim().replace(',', '.')),
  v.regex(
    BLANK_OR_DECIMAL,
    'Enter a weight like 62.5, or leave it blank for body weight.',
  ),
  // Also refuses "1,000", which could mean 1 or 1000.
  v.check(
    input => !THIRD_DECIMAL.test(input),
    'A weight has at most two decimals.',
  ),
  v.transform(input => (input === '' ? 0 : Number(input))),
  v.maxValue(MAX_WEIGHT_KG, `A weight can be at most ${MAX_WEIGHT_KG} kg.`),
);

const exerciseSchema = v.object({
  name: v.pipe(
    v.string(),
    v.regex(VISIBLE_CHARACTER, 'Name this exercise.'),
    createCheck(getNameLengthError),
    v.transform(normalizeName),
  ),
  sets: createCountSchema('Sets', MAX_SETS),
  reps: createCountSchema('Reps', MAX_REPS),
  weightKg: weightSchema,
});

const blankLineSchema = v.pipe(
  v.object(
    v.entriesFromList(EXERCISE_FIELDS, v.pipe(v.string(), v.trim(), v.empty())),
  ),
  v.transform(() => null),
);

/** Parses the editor's fields into an entry's content. A line with nothing typed is left out. */
export const diaryFormSchema = v.pipe(
  v.object({
    text: v.pipe(v.string(), createCheck(getTextLengthError), v.trim()),
    exercises: v.pipe(
      v.array(
        v.lazy(line =>
          v.is(blankLineSchema, line) ? blankLineSchema : exerciseSchema,
        ),
      ),
      v.transform(lines => lines.filter(line => line !== null)),
    ),
  }),
  v.forward(
    v.check(
      ({text, exercises}) => text !== '' || exercises.length > 0,
      'Write a few words or add an exercise.',
    ),
    ['text'],
  ),
);

export type DiaryContent = v.InferOutput<typeof diaryFormSchema>;
