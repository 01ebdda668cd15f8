import { createAdminRouter } from '../../../functions/src/routes/admin';
import { createLearnerRouter } from '../../../functions/src/routes/learner';

/** Read from the routers, so that a new route is tested without being listed. */
function listRoutes(router, prefix = '') {
  return router.stack.flatMap(({ route }) =>
    Object.keys(route?.methods ?? {}).map((method) => ({
      method,
      url: prefix + route.path.replace(':id', 'step-1').replace(':number', '1'),
    })),
  );
}

export const LEARNER_ROUTES = listRoutes(createLearnerRouter({}));
export const ADMIN_ROUTES = listRoutes(createAdminRouter({}), '/admin');
