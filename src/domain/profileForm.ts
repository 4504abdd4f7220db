import * as v from 'valibot';
import {
  HANDLE_PATTERN,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_HANDLE_LENGTH,
  MIN_HANDLE_LENGTH,
  normalizeHandle,
  normalizeName,
} from './rules';

export const MISSING_NAME_MESSAGE = 'Enter the name that friends know you by.';

const HANDLE_LENGTH_MESSAGE = `A handle has ${MIN_HANDLE_LENGTH} to ${MAX_HANDLE_LENGTH} characters.`;

export const profileFormSchema = v.object({
  displayName: v.pipe(
    v.string(),
    v.transform(normalizeName),
    v.nonEmpty(MISSING_NAME_MESSAGE),
    v.maxCodePoints(
      MAX_DISPLAY_NAME_LENGTH,
      `A name has at most ${MAX_DISPLAY_NAME_LENGTH} characters.`,
    ),
  ),
  handle: v.pipe(
    v.string(),
    v.transform(normalizeHandle),
    v.minLength(MIN_HANDLE_LENGTH, HANDLE_LENGTH_MESSAGE),
    v.maxLength(MAX_HANDLE_LENGTH, HANDLE_LENGTH_MESSAGE),
    v.regex(HANDLE_PATTERN, 'Use only a–z, 0–9 and _, with no spaces.'),
  ),
});

export type ProfileFormValues = v.InferOutput<typeof profileFormSchema>;
