// SKELETON
import { Router } from 'express';
import type { ServerContext } from '../ServerContext';

export function createFillRequestRouter(_context: ServerContext): Router {
  return Router();
}
