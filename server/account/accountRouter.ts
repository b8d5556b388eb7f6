// SKELETON
import { Router } from 'express';
import type { ServerContext } from '../ServerContext';

export function createAccountRouter(_context: ServerContext): Router {
  return Router();
}
