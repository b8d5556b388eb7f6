// SKELETON
import { Router } from 'express';
import type { ServerContext } from '../ServerContext';

export function createInvoiceRouter(_context: ServerContext): Router {
  return Router();
}
