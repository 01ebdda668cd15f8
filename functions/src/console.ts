import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import express from 'express';
import { pack, sendPacked, type Packed } from './http/packed';

/** Written to the bundle's directory by `bundleFunctions`. */
export const CONSOLE_FILE = 'console.html';

/** Serves the console's HTML without authentication: all of its data comes from the admin API. */
export function createConsole() {
  let page: Packed | undefined;
  return express()
    .disable('x-powered-by')
    .get('/', async (request, response) => {
      page ??= await pack('html', await readFile(join(__dirname, CONSOLE_FILE), 'utf8'));
      sendPacked(request, response.set({ 'X-Frame-Options': 'DENY', 'X-Content-Type-Options': 'nosniff' }), page);
    });
}
