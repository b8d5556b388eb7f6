// SKELETON
import { Router } from 'express';
import type { ServerContext } from '../ServerContext';

export function createGearPostRouter(_context: ServerContext): Router {
  return Router();
}
