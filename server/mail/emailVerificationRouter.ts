// SKELETON
import { Router } from 'express';
import type { ServerContext } from '../ServerContext';

export function createEmailVerificationRouter(_context: ServerContext): Router {
  return Router();
}
