import { QueryClient, queryOptions } from '@tanstack/react-query';
import axios from 'axios';
import { Router } from 'express';
import { jwtVerify } from 'jose';
import * as v from 'valibot';
import { MEDIA_TOKEN_ALGORITHM, MEDIA_TOKEN_AUDIENCE } from '../../functions/src/mediaToken';
import { MINUTE_MS } from '../../src/domain/days';
import { MEDIA_TOKEN_LIFETIME_MS } from '../../src/domain/mediaAccess';
import { DEV_MEDIA_TOKEN_SECRET } from '../mediaTokenSecret';

const API_TIMEOUT_MS = 60_000;
const FreeMediaSchema = v.object({ mediaIds: v.array(v.string()) });
const QuerySchema = v.object({ token: v.optional(v.string()) });

export async function fetchFreeMediaIds(apiUrl: string): Promise<string[]> {
  const { data } = await axios.get<unknown>(`${apiUrl}/free-media`, { timeout: API_TIMEOUT_MS });
  return v.parse(FreeMediaSchema, data).mediaIds;
}

async function isTokenValid(token: string): Promise<boolean> {
  const options = { algorithms: [MEDIA_TOKEN_ALGORITHM], audience: MEDIA_TOKEN_AUDIENCE, requiredClaims: ['exp'] };
  const [{ status }] = await Promise.allSettled([jwtVerify(token, Buffer.from(DEV_MEDIA_TOKEN_SECRET), options)]);
  return status === 'fulfilled';
}

/** A file stays free for a token's lifetime after it leaves the list, so that no publication interrupts a class. */
function createFreeMediaCheck(listFreeMediaIds: () => Promise<string[]>) {
  const freeUntilById = new Map<string, number>();
  const isKnownFree = (mediaId: string) => Date.now() < (freeUntilById.get(mediaId) ?? 0);
  const queryClient = new QueryClient();
  const listQuery = queryOptions({
    queryKey: ['freeMedia'],
    async queryFn() {
      for (const mediaId of await listFreeMediaIds()) freeUntilById.set(mediaId, Date.now() + MEDIA_TOKEN_LIFETIME_MS);
      return null;
    },
  });

  return async function isFree(mediaId: string): Promise<boolean> {
    if (isKnownFree(mediaId)) void queryClient.prefetchQuery({ ...listQuery, staleTime: MINUTE_MS });
    // The file may have just been published.
    else await queryClient.fetchQuery(listQuery);
    return isKnownFree(mediaId);
  };
}

/** Passes on a request for `/:id` if `?token` is valid or the file is free. docs/subscriptions.md has the rules. */
export function createMediaGuard(listFreeMediaIds: () => Promise<string[]>): Router {
  const isFree = createFreeMediaCheck(listFreeMediaIds);
  return Router().use('/:id', async (request, response, next) => {
    const { token } = v.parse(QuerySchema, request.query);
    if ((token && (await isTokenValid(token))) || (await isFree(request.params.id))) next();
    else response.sendStatus(token ? 403 : 401);
  });
}
