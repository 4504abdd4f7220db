import type {ErrorRequestHandler} from 'express';
import {ApiError} from '../ApiError.ts';
import type {Context} from '../context.ts';

/** Express, its body parser and the contract validator set `status` on their errors. */
function getHttpStatus(error: Error): number {
  return 'status' in error && typeof error.status === 'number'
    ? error.status
    : 500;
}

function toApiError({limits, logger}: Context, error: Error): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const httpStatus = getHttpStatus(error);
  if (httpStatus >= 500) {
    logger.error({err: error}, 'Unhandled error in a request');
    return new ApiError('internal_error', 'Internal server error');
  }
  switch (httpStatus) {
    case 401:
      return new ApiError(
        'unauthorized',
        'The bearer token is missing, invalid or expired',
      );
    case 404:
      return new ApiError('not_found', 'Unknown path');
    case 413:
      return new ApiError(
        'payload_too_large',
        `The request body exceeds ${limits.bodyBytes} bytes`,
      );
    default:
      return new ApiError('invalid_request', error.message, httpStatus);
  }
}

export function createErrorHandler(context: Context): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const {httpStatus, code, message} = toApiError(context, error);
    response.status(httpStatus).json({code, message});
  };
}
