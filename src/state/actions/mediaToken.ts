import { lruMemoize } from '@reduxjs/toolkit';
import { MINUTE_MS } from '../../domain/days';
import { isSubscribed } from '../../domain/entitlement';
import { getFreeMediaIds, MEDIA_TOKEN_LIFETIME_MS } from '../../domain/mediaAccess';
import { hasErrorCode, unwrapResult } from '../../services/apiResult';
import { createTaskQuery } from '../createTaskQuery';
import { selectUid } from '../selectors/learner';
import { mediaTokenReceived } from '../slices/session';
import type { AppThunk } from '../types';
import { fetchEntitlement } from './entitlement';

/** Renewal is early, so that a class begins with most of its token's lifetime ahead. */
const RENEWAL_AGE_MS = 30 * MINUTE_MS;

const getCachedFreeMediaIds = lruMemoize(getFreeMediaIds);

/**
 * Resolves to the token to send with `mediaIds`, or to null if there is none. It waits for the server only if no token
 * is stored and one of the files needs it. A stored token outlives the subscription, so a begun class plays to its end.
 */
export function getMediaToken(mediaIds: readonly string[]): AppThunk<Promise<string | null>> {
  return async (dispatch, _, { serverData }) => {
    const renewal = dispatch(renewMediaToken());
    const needsToken = (mediaId: string) => !getCachedFreeMediaIds(serverData.getCatalogue()).has(mediaId);
    if (renewal && dispatch(getUnexpiredToken()) === null && mediaIds.some(needsToken)) await renewal;
    return dispatch(getUnexpiredToken());
  };
}

/** Requests a token if a subscriber's is missing or due. Returns the request, which never rejects, or else null. */
export function renewMediaToken(): AppThunk<Promise<void> | null> {
  return (dispatch, getState, { clock, media, serverData }) => {
    const uid = selectUid(getState());
    const { mediaToken } = getState().session;
    // The age is negative after the clock has been set back.
    const isFresh = mediaToken !== null && Math.abs(clock.now() - mediaToken.requestedAt) < RENEWAL_AGE_MS;
    if (!media || isFresh || !isSubscribed(serverData.getEntitlement(uid))) return null;
    const query = createTaskQuery('mediaToken', uid, (accountUid) => dispatch(fetchMediaToken(accountUid)));
    return serverData.queryClient.prefetchQuery(query);
  };
}

function getUnexpiredToken(): AppThunk<string | null> {
  return (_, getState, { clock }) => {
    const { mediaToken } = getState().session;
    return mediaToken && clock.now() < mediaToken.requestedAt + MEDIA_TOKEN_LIFETIME_MS ? mediaToken.value : null;
  };
}

function fetchMediaToken(uid: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, clock }) => {
    const requestedAt = clock.now();
    const result = await api.getMediaToken(uid);
    if (selectUid(getState()) !== uid) return;
    // A refusal shows that the cached entitlement is outdated. Updating it also stops further renewals.
    if (!result.ok && hasErrorCode(result.failure, 'forbidden')) await dispatch(fetchEntitlement(uid));
    else dispatch(mediaTokenReceived({ value: unwrapResult(result), requestedAt }));
  };
}
