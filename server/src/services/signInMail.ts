import {ApiError} from '../ApiError.ts';
import type {Context} from '../context.ts';
import {PRODUCT_NAME} from '../product.ts';
import {SIGN_IN_CODE_TTL_MINUTES} from '../rules/limits.ts';

interface SmtpErrorFields {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

// The RFC 3463 statuses for an unknown mailbox, an unknown domain and bad syntax.
const BAD_RECIPIENT_STATUS = /^5\d\d[ -]5\.1\.[123]\b/;

export async function sendSignInMail(
  {mailer, logger}: Context,
  email: string,
  signInCode: string,
): Promise<void> {
  try {
    await mailer.sendMail({
      to: email,
      subject: `${signInCode} is your ${PRODUCT_NAME} code`,
      text: [
        `Your sign-in code is ${signInCode}.`,
        `Enter it in ${PRODUCT_NAME} within ${SIGN_IN_CODE_TTL_MINUTES} minutes.`,
        "If you didn't ask for a code, you can ignore this e-mail.",
      ].join('\n\n'),
    });
  } catch (error) {
    const {
      code,
      command,
      response = '',
      responseCode,
    } = error as SmtpErrorFields;
    // The error's message and `response` can quote the address, so neither is logged.
    logger.error({smtp: {code, command, responseCode}}, 'Mail delivery failed');
    throw BAD_RECIPIENT_STATUS.test(response)
      ? new ApiError(
          'invalid_email',
          'The mail server rejected email as a recipient',
        )
      : new ApiError('mail_unavailable', 'The mail server is unavailable');
  }
}
