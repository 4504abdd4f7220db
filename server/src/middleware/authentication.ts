import type {Request, RequestHandler} from 'express';
import {ApiError} from '../ApiError.ts';
import type {Context} from '../context.ts';
import type {StoredSession} from '../repositories/sessions.ts';
import {hashToken, resumeSession} from '../services/sessions.ts';

const sessionsByRequest = new WeakMap<Request, StoredSession>();

/** Looks up the bearer token. openapi.yaml decides which operations require one. */
export function createSessionLoader(context: Context): RequestHandler {
  return (request, _response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = token && resumeSession(context, hashToken(token));
    if (session) {
      sessionsByRequest.set(request, session);
    }
    next();
  };
}

export function hasSession(request: Request): boolean {
  return sessionsByRequest.has(request);
}

export function getSession(request: Request): StoredSession {
  const session = sessionsByRequest.get(request);
  if (!session) {
    throw new ApiError('unauthorized', 'A valid bearer token is required');
  }
  return session;
}

export function getUserId(request: Request): string {
  return getSession(request).userId;
}
