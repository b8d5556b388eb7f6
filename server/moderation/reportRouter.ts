// SKELETON
import { Router } from 'express';
import type { ServerContext } from '../ServerContext';

export function createReportRouter(_context: ServerContext): Router {
  return Router();
}
