// SKELETON
import { Router } from 'express';
import type { ServerContext } from '../ServerContext';

export function createMusicianRouter(_context: ServerContext): Router {
  return Router();
}
