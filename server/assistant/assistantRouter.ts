// SKELETON
import { Router } from 'express';
import type { ServerContext } from '../ServerContext';

export function createAssistantRouter(_context: ServerContext): Router {
  return Router();
}
