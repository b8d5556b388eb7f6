// SKELETON
import { Router } from 'express';
import type { ServerContext } from '../ServerContext';

export function createInvitationRouter(_context: ServerContext): Router {
  return Router();
}
