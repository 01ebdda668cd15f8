import cors from 'cors';
import express from 'express';
import type { Backend } from './backend';
import { handleError } from './http/handleError';
import { ApiError } from './ApiError';
import { createTimeoutMiddleware } from './http/timeout';
import { createAdminRouter } from './routes/admin';
import { createCatalogueRouter } from './routes/catalogue';
import { createLearnerRouter } from './routes/learner';

const PREFLIGHT_CACHE_SEC = 24 * 60 * 60;

/** Cloud Functions has read and parsed the body by the time a request arrives here. */
export function createApi(backend: Backend) {
  return (
    express()
      .disable('x-powered-by')
      .disable('etag')
      // Any origin may call, since a request is trusted for its token and never for a cookie.
      .use(cors({ exposedHeaders: ['ETag', 'Retry-After'], maxAge: PREFLIGHT_CACHE_SEC }))
      .use((_request, response, next) => {
        response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
        next();
      })
      .use(createTimeoutMiddleware(({ path }) => backend.timeoutsMs[path.startsWith('/admin') ? 'admin' : 'learner']))
      .use(createCatalogueRouter(backend), createLearnerRouter(backend))
      .use('/admin', createAdminRouter(backend))
      .use(() => {
        throw new ApiError('not-found', 'There is no such route.');
      })
      .use(handleError)
  );
}
