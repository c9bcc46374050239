import { cors } from 'hono/cors';

import { API_BASE_PATH, createRouteApp, type ProviderContext, type RouteApp } from './http/context';
import { sendError } from './http/envelope';
import { ApiError } from './http/errors';
import { authenticateToken } from './middleware/authentication';
import { resolveAccount, resolveZone } from './middleware/authorization';
import { applyFaults } from './middleware/faults';
import { logRequests } from './middleware/requestLog';
import type { ProviderControls } from './providerControls';
import { routeApps } from './routes';
import { createControlRoutes } from './routes/control';
import { tokenVerificationRoutes } from './routes/core/tokenVerification';

function createApiRoutes(controls: ProviderControls): RouteApp {
  const api = createRouteApp();
  api.use(logRequests(controls), applyFaults(controls), authenticateToken);
  // Verification precedes the scope checks, which do not apply to it.
  api.route('/', tokenVerificationRoutes);
  api.use('/zones/:zoneId/*', resolveZone);
  api.use('/accounts/:accountId/*', resolveAccount);
  for (const routeApp of routeApps) {
    api.route('/', routeApp);
  }
  return api;
}

export function createProviderApp(controls: ProviderControls): RouteApp {
  const app = createRouteApp();
  app.use(cors({ exposeHeaders: ['Retry-After', '*'], maxAge: 600 }));
  app.use(async (context, next) => {
    // A request in flight during a reset keeps the old state, and cannot alter the new one.
    context.set('state', controls.state);
    await next();
  });
  app.route('/control', createControlRoutes(controls));
  app.route(API_BASE_PATH, createApiRoutes(controls));
  app.notFound((context: ProviderContext) =>
    sendError(context, new ApiError(404, { code: 7000, message: 'No route for that URI' })),
  );
  app.onError((error, context: ProviderContext) => {
    if (error instanceof ApiError) {
      return sendError(context, error);
    }
    console.error(error);
    return sendError(context, new ApiError(500, { code: 10001, message: error.message }));
  });
  return app;
}
