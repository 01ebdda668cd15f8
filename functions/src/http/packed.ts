import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Request, Response } from 'express';
import { fingerprint } from '../fingerprint';

/** A large answer, ready to be sent any number of times. Cloud Functions neither compresses nor tags answers. */
export interface Packed {
  type: 'json' | 'html';
  text: string;
  gzipped: Buffer;
  etag: string;
}

export async function pack(type: Packed['type'], text: string): Promise<Packed> {
  return { type, text, gzipped: await promisify(gzip)(text), etag: `"${fingerprint(text)}"` };
}

/** Sends `packed` gzipped if `request` accepts that, without making it cacheable. */
export function sendCompressed(request: Request, response: Response, packed: Packed): void {
  response.type(packed.type);
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(packed.gzipped);
  else response.send(packed.text);
}

/** Sends `packed` with its ETag, or 304 if `request` already has it. */
export function sendPacked(request: Request, response: Response, packed: Packed): void {
  response.set({ ETag: `W/${packed.etag}`, 'Cache-Control': 'no-cache' }).vary('Accept-Encoding');
  // Not `request.fresh`, which is false under the "no-cache" that a browser adds to a script's own If-None-Match.
  if (request.get('If-None-Match')?.includes(packed.etag)) response.status(304).end();
  else sendCompressed(request, response, packed);
}
