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

export function sendPacked(request: Request, response: Response, { type, text, gzipped, etag }: Packed): void {
  response.set({ ETag: `W/${etag}`, 'Cache-Control': 'no-cache' }).vary('Accept-Encoding');
  // Not `request.fresh`, which is false under the "no-cache" that a browser adds to a script's own If-None-Match.
  if (request.get('If-None-Match')?.includes(etag)) response.status(304).end();
  else if (request.acceptsEncodings('gzip')) response.type(type).set('Content-Encoding', 'gzip').send(gzipped);
  else response.type(type).send(text);
}
