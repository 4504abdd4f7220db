import type {ErrorRequestHandler} from 'express';
import * as v from 'valibot';
import {ApiError} from '../src/ApiError.ts';

export const instantSchema = v.pipe(
  v.string(),
  v.transform(timestamp => new Date(timestamp)),
  v.date(),
);

/** Unlike the production handler, this sends the cause of every error to the caller. */
export const sendDevError: ErrorRequestHandler = (
  error,
  _request,
  response,
  _next,
) => {
  if (v.isValiError(error)) {
    response
      .status(400)
      .json({code: 'invalid_request', message: v.summarize(error.issues)});
  } else if (error instanceof ApiError) {
    response
      .status(error.httpStatus)
      .json({code: error.code, message: error.message});
  } else {
    response.status(500).json({code: 'internal_error', message: String(error)});
  }
};
