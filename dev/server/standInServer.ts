import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { fileURLToPath } from 'node:url';
import cors from 'cors';
import express, { type ErrorRequestHandler, type RequestHandler } from 'express';
import * as v from 'valibot';
import { LOOPBACK } from '../addresses';
import { createControlRouter } from './control';
import { CONTROL_PAGE } from './controlPage';
import { mailRouter } from './mail';
import { createMediaGuard } from './mediaGuard';
import { openIdRouter } from './openId';
import { openSandboxes, type Sandboxes } from './sandboxes';
import { createStoreRouter } from './store';

interface Options {
  port: number;
  /** Where the store keeps its subscriptions. */
  storeFile: string;
  /** Answers `GET /:id`. */
  media: RequestHandler;
  /** Resolves to the ids of the files that `media` may serve without a token. */
  listFreeMediaIds: () => Promise<string[]>;
}

const serveDirectory = (path: string) => express.static(fileURLToPath(new URL(path, import.meta.url)));

function injectStreamFaults(sandboxes: Sandboxes): RequestHandler {
  return (request, response, next) => {
    const { brokenVideo, brokenVoice } = sandboxes.getSandbox(request).switches;
    const isMediaKind = (kind: string) => request.path.startsWith(`/${kind}-`);
    if ((brokenVideo && isMediaKind('video')) || (brokenVoice && isMediaKind('voice'))) response.sendStatus(503);
    else next();
  };
}

const handleValidationError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!v.isValiError(error)) return next(error);
  const [issue] = error.issues;
  response.status(400).json({ error: `${v.getDotPath(issue) ?? 'request'}: ${issue.message}` });
};

/** One server in place of Google's sign-in, the app store, the media host and the mail service. */
export async function startStandInServer({ port, storeFile, media, listFreeMediaIds }: Options): Promise<Server> {
  const sandboxes = openSandboxes(storeFile);
  const app = express()
    .use(cors(), express.json(), express.urlencoded())
    .get('/', (_request, response) => response.send(CONTROL_PAGE))
    .use('/control', createControlRouter(sandboxes))
    .use('/openid', openIdRouter())
    .use('/store', createStoreRouter(sandboxes))
    .use('/media', createMediaGuard(listFreeMediaIds), injectStreamFaults(sandboxes), media)
    .use('/mail', mailRouter())
    .use('/pages', serveDirectory('pages'))
    .use('/assets', serveDirectory('../../assets'))
    .use(handleValidationError);
  const server = createServer(app).listen(port, LOOPBACK);
  await once(server, 'listening');
  return server;
}
