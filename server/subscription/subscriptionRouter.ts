// SKELETON
import { Router } from 'express';
import type { ServerContext } from '../ServerContext';

export function createSubscriptionRouter(_context: ServerContext): Router {
  return Router();
}
