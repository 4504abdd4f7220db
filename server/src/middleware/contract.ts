import {fileURLToPath} from 'node:url';
import type {RequestHandler} from 'express';
import {middleware} from 'express-openapi-validator';
import {hasSession} from './authentication.ts';

export const OPENAPI_PATH = fileURLToPath(
  new URL('../../openapi.yaml', import.meta.url),
);

/** Refuses each request that openapi.yaml does not allow. */
export function createContractValidator({
  validateResponses = false,
} = {}): RequestHandler[] {
  return middleware({
    apiSpec: OPENAPI_PATH,
    validateResponses,
    validateSecurity: {handlers: {bearerAuth: hasSession}},
    // The default mode accepts 30 February.
    ajvFormats: {mode: 'full'},
    fileUploader: false,
  });
}
