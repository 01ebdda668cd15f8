import { ApiRequestError, hasErrorCode, type ApiFailure } from '../../services/apiResult';
import type { SignInResult } from '../../services/auth/AuthService';
import { selectIsClassPlaying } from '../selectors/deviceStatus';
import { selectActiveEnrollment } from '../selectors/goals';
import { selectLanguage, selectUid } from '../selectors/learner';
import { selectPendingRecords } from '../selectors/sync';
import { healthChanged } from '../slices/health';
import {
  accountConfirmed,
  deletionRequested,
  deviceReset,
  erasureStarted,
  signedIn,
  signedOut,
} from '../slices/session';
import { settingsChanged } from '../slices/settings';
import type { AppThunk } from '../types';
import { endInterruptedAttempt } from './attempts';
import { removeAllDownloads } from './downloads';
import { eraseSyncedCopies, finishErasure } from './erasure';
import { moveGuestData } from './guest';

/** Must be called synchronously from a tap, because browsers open the sign-in window only then. */
export function signIn(): AppThunk<Promise<SignInResult>> {
  return async (dispatch, getState, { auth, serverData }) => {
    if (!getState().deviceStatus.connected) return { ok: false, failure: 'failed' };
    const result = await auth.signIn();
    if (result.ok) {
      const guestGoalId = selectActiveEnrollment(getState(), serverData.getCatalogue())?.programmeId ?? null;
      dispatch(signedIn({ account: result.account, guestGoalId }));
      await dispatch(moveGuestData());
    }
    return result;
  };
}

/**
 * Tries to sync first. What stays unsynced is kept, hidden, for the account's next sign-in. Resolves to false, and
 * stays signed in, if the device cannot save it.
 */
export function signOut(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const uid = selectUid(getState());
    dispatch(endInterruptedAttempt());
    if (uid !== null && selectPendingRecords(getState()).length > 0)
      await Promise.allSettled([dispatch(syncAccount(uid))]);
    return dispatch(endSession());
  };
}

/**
 * Resolves to false, and erases nothing, unless the server confirms that the account is gone. If only the response is
 * lost, `handleApiFailure` completes the deletion at the next sync.
 */
export function deleteAccount(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { api, clock }) => {
    const uid = selectUid(getState());
    if (uid === null) return false;
    dispatch(deletionRequested(clock.now()));
    const result = await api.deleteAccount(uid, selectLanguage(getState()));
    if (!result.ok && !hasErrorCode(result.failure, 'account-deleted')) return false;
    if (selectUid(getState()) === uid) await dispatch(completeDeletion(uid));
    return true;
  };
}

/** Syncs, and passes a failed request to `handleApiFailure` before it rejects. */
export function syncAccount(uid: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { clock, sync }) => {
    try {
      await sync();
      dispatch(accountConfirmed(clock.now()));
    } catch (error) {
      if (error instanceof ApiRequestError) await dispatch(handleApiFailure(uid, error.failure));
      throw error;
    }
  };
}

/** Signs the device out if `failure` shows that the sign-in of `uid` has ended. */
export function handleApiFailure(uid: string, failure: ApiFailure): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A class that has begun plays to its end. The sync that follows it fails in the same way.
    if (selectUid(getState()) !== uid || selectIsClassPlaying(getState())) return;
    const isDeleted = hasErrorCode(failure, 'account-deleted');
    if (!isDeleted && failure.kind !== 'signedOut') return;
    if (getState().session.deletionRequestedAt !== null) return dispatch(completeDeletion(uid));

    if (isDeleted) {
      await dispatch(eraseDeletedAccount(uid));
    } else {
      // Firebase reports a deleted account and a revoked session alike, so the unsynced records are kept.
      dispatch(endInterruptedAttempt());
      if (await dispatch(endSession())) dispatch(removeAllDownloads());
    }
    if (selectUid(getState()) === null) dispatch(healthChanged({ signInEnded: true }));
  };
}

function endSession(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { auth, save }) => {
    await dispatch(moveGuestData());
    if (!(await save()) || getState().session.guestClaimedBy !== null) return false;
    dispatch(signedOut());
    dispatch(eraseSyncedCopies());
    await Promise.all([auth.signOut(), save()]);
    return true;
  };
}

function completeDeletion(uid: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { save }) => {
    const language = selectLanguage(getState());
    await dispatch(eraseDeletedAccount(uid));
    dispatch(deviceReset());
    // `language` survives the reset, so that the learner can read the notice about their subscription.
    dispatch(settingsChanged({ accountDeleted: true, language }));
    await save();
  };
}

function eraseDeletedAccount(uid: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { auth }) => {
    dispatch(signedOut());
    dispatch(erasureStarted(uid));
    await Promise.all([auth.signOut(), dispatch(finishErasure())]);
  };
}
