import * as v from 'valibot';
import {ERROR_MESSAGES, getErrorMessage} from './errorMessages';
import {hasErrorCode} from './requestError';
import {normalizeEmail, SIGN_IN_CODE_LENGTH} from './rules';

const MAX_EMAIL_LENGTH = 254;

export const SIGN_IN_UNREACHABLE_MESSAGE = ERROR_MESSAGES.mail_unavailable;

export const emailFormSchema = v.object({
  email: v.pipe(
    v.string(),
    v.transform(normalizeEmail),
    v.nonEmpty('Enter your e-mail address.'),
    v.maxLength(MAX_EMAIL_LENGTH, ERROR_MESSAGES.invalid_email),
    v.rfcEmail(ERROR_MESSAGES.invalid_email),
  ),
});

export function getSignInErrorMessage(error: unknown): string {
  return hasErrorCode(error, 'network_unavailable', 'internal_error')
    ? SIGN_IN_UNREACHABLE_MESSAGE
    : getErrorMessage(error);
}

/**
 * Returns the code after the field's text changed from `previousCode` to `input`.
 * Appended digits that do not fit start a new code, so a paste replaces a refused one.
 */
export function parseCodeInput(input: string, previousCode: string): string {
  const digits = input.replace(/\D/g, '');
  const isOverflow =
    digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = isOverflow ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
}
