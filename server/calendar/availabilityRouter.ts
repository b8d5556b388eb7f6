// SKELETON
import { Router } from 'express';
import type { ServerContext } from '../ServerContext';

export function createAvailabilityRouter(_context: ServerContext): Router {
  return Router();
}
