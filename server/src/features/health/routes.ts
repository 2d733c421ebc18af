import { createRoute } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { describeResponses } from '../../core/http/openapi';
import { createRouter, type Router } from '../../core/http/router';
import type { Services } from '../../core/services';

const getHealthRoute = createRoute({
  method: 'get',
  path: '/health',
  responses: describeResponses(200, z.object({ status: z.literal('ok') })),
});

export function createHealthRoutes({ database }: Services): Router {
  const routes = createRouter();

  routes.openapi(getHealthRoute, async (c) => {
    await database.execute(sql`select 1`);
    return c.json({ status: 'ok' as const }, 200);
  });

  return routes;
}
