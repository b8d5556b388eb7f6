import { Router } from 'express';
import { z } from 'zod';
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../model/common/fieldSchemas';
import { requireSession } from '../auth/requireSession';
import { parseInput } from '../http/HttpError';
import type { ServerContext } from '../ServerContext';
import { findNearestArea, searchAreas } from './areaLookup';

const searchSchema = z.object({ query: createTextSchema(100) });
const coordinatesSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export function createAreaRouter(context: ServerContext): Router {
  const router = Router();
  router.use(requireSession(context));

  router.get('/', (request, response) => {
    response.json({
      areas: searchAreas(parseInput(searchSchema, request.query).query),
    });
  });

  // POST keeps the coordinates out of a proxy's access log.
  router.post('/nearest', (request, response) => {
    response.json({
      area: findNearestArea(parseInput(coordinatesSchema, request.body)),
    });
  });

  return router;
}
