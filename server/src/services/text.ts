import {ApiError} from '../ApiError.ts';
import {normalizeName} from '../rules/normalization.ts';

// UTF-8 cannot encode a lone surrogate (Cs), so SQLite would store invalid text.
const CONTROL_OR_LONE_SURROGATE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/gu;
// In a name, these would reorder the sentence around it.
const BIDI_CONTROL = /\p{Bidi_Control}/gu;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

const graphemeSegmenter = new Intl.Segmenter('en', {granularity: 'grapheme'});

/** Removes lone surrogates and all control characters but tabs and line breaks. */
export function cleanText(text: string): string {
  return text.replace(CONTROL_OR_LONE_SURROGATE, '');
}

/** Returns a clean single-line name, and refuses one with nothing to display. */
export function parseName(input: string, fieldName: string): string {
  const name = normalizeName(cleanText(input).replace(BIDI_CONTROL, ''));
  if (!VISIBLE_CHARACTER.test(name)) {
    throw new ApiError(
      'invalid_request',
      `${fieldName} must contain a visible character`,
    );
  }
  return name;
}

/** Returns the first grapheme of the first word and of the last word. */
export function getInitials(displayName: string): string {
  return displayName
    .toUpperCase()
    .split(' ')
    .filter((_word, index, words) => index === 0 || index === words.length - 1)
    .map(word => graphemeSegmenter.segment(word).containing(0)?.segment)
    .join('');
}
