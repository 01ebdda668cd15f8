import type { Request, RequestHandler } from 'express';
import * as logger from 'firebase-functions/logger';
import { ApiError } from '../ApiError';
import { sendError } from './handleError';

/** Responds with 503 after the timeout, since the Firestore SDK can retry a call for minutes. The handler keeps running. */
export function createTimeoutMiddleware(getTimeoutMs: (request: Request) => number): RequestHandler {
  return (request, response, next) => {
    const timer = setTimeout(() => {
      logger.error(`${request.method} ${request.path} timed out`);
      sendError(response, new ApiError('unavailable', 'The request timed out. Try again in a moment.'));
    }, getTimeoutMs(request));
    response.on('close', () => clearTimeout(timer));
    next();
  };
}
