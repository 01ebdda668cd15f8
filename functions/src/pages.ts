import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import express from 'express';
import { pack, sendPacked, type Packed } from './http/packed';

/** `bundleFunctions` writes each page to `<name>.html` in the bundle's directory. */
export type PageName = 'console' | 'account';

/** Serves a page's HTML without authentication: all of its data comes from the API. */
export function createPageServer(name: PageName) {
  let page: Packed | undefined;
  return express()
    .disable('x-powered-by')
    .get('/', async (request, response) => {
      page ??= await pack('html', await readFile(join(__dirname, `${name}.html`), 'utf8'));
      sendPacked(request, response.set({ 'X-Frame-Options': 'DENY', 'X-Content-Type-Options': 'nosniff' }), page);
    });
}
