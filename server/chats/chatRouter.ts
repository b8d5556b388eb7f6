// SKELETON
import { Router } from 'express';
import type { ServerContext } from '../ServerContext';

export function createChatRouter(_context: ServerContext): Router {
  return Router();
}
