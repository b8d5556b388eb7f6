// SKELETON
import { Router } from 'express';
import type { ServerContext } from '../ServerContext';

export function createLegalRouter(_context: ServerContext): Router {
  return Router();
}
