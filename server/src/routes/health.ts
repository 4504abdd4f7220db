import {Router} from 'express';
import type {Context} from '../context.ts';
import {checkHealth} from '../services/maintenance.ts';

export function createHealthRouter(context: Context): Router {
  return Router().get('/health', (_request, response) => {
    response.json(checkHealth(context));
  });
}
