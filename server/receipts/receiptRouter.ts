// SKELETON
import { Router } from 'express';
import type { ServerContext } from '../ServerContext';

export function createReceiptRouter(_context: ServerContext): Router {
  return Router();
}
