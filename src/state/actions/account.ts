import { recordsThatAre } from '../../domain/sync/replica';
import type { ApiFailure } from '../../services/api';
import type { SignInResult } from '../../services/auth/AuthService';
import { selectAttempt, selectLanguage, selectUid } from '../selectors/learner';
import { healthChanged } from '../slices/health';
import { guestCopied, learnerForgotten, learnerLoaded } from '../slices/learners';
import {
  deviceReset,
  erasureFinished,
  erasureStarted,
  GUEST,
  guestClaimSettled,
  signedIn,
  signedOut,
} from '../slices/session';
import { settingsChanged } from '../slices/settings';
import type { AppThunk } from '../types';
import { endInterruptedAttempt } from './attempts';
import { removeAllDownloads } from './downloads';

export function loadLearner(owner: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { archive, serverData }) => {
    if (getState().learners[owner]) return;
    const [{ learner, damaged }] = await Promise.all([
      archive.loadLearner(owner),
      serverData.restoreEntitlement(owner),
    ]);
    dispatch(learnerLoaded({ owner, learner }));
    if (damaged) dispatch(healthChanged({ damageFound: true }));
  };
}

function eraseLearner(owner: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { archive, save }) => {
    dispatch(learnerForgotten({ owner }));
    // A save that is under way still holds the learner, and would write them back.
    await save();
    await archive.erase(owner);
  };
}

/** Call this straight from a tap: browsers open the sign-in window only then. */
export function signIn(): AppThunk<Promise<SignInResult>> {
  return async (dispatch, getState, { auth }) => {
    if (!getState().deviceStatus.connected) return { ok: false, failure: 'failed' };
    const result = await auth.signIn();
    if (result.ok) {
      await dispatch(loadLearner(result.account.uid));
      dispatch(endInterruptedAttempt());
      dispatch(signedIn(result.account));
      await dispatch(moveGuestData());
    }
    return result;
  };
}

/** Finishes moving the guest's data to the account that claimed it. The guest's copy goes only once that is saved. */
export function moveGuestData(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { save }) => {
    const owner = getState().session.guestClaimedBy;
    if (owner === null) return;
    await dispatch(loadLearner(owner));
    dispatch(guestCopied({ owner }));
    if (!(await save())) return;
    await dispatch(eraseLearner(GUEST));
    dispatch(guestClaimSettled());
  };
}

/**
 * The account's data stays on the device, unseen, so what is not yet synced goes up at its next sign-in. Gives false,
 * and stays signed in, if the device cannot save it.
 */
export function signOut(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { auth, save }) => {
    await dispatch(moveGuestData());
    if (!(await save()) || getState().session.guestClaimedBy !== null) return false;
    await auth.signOut();
    dispatch(signedOut());
    await save();
    return true;
  };
}

/** Gives false, and changes nothing, unless the server confirms that the account is gone. */
export function deleteAccount(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { api, save }) => {
    const uid = selectUid(getState());
    if (uid === null) return false;
    const language = selectLanguage(getState());
    const result = await api.deleteAccount(uid, language);
    if (!result.ok && !isAccountDeleted(result.failure)) return false;
    await dispatch(leaveDeletedAccount(uid));
    dispatch(deviceReset());
    // `language` outlasts the reset so that the learner can read the notice about their subscription.
    dispatch(settingsChanged({ accountDeleted: true, language }));
    await save();
    return true;
  };
}

/** Signs the device out if a failed call shows that the account's sign-in has ended. */
export function handleApiFailure(uid: string, failure: ApiFailure): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A class that has begun plays to its end, and its log belongs to this account. The next sync calls this again.
    if (selectUid(getState()) !== uid || selectAttempt(getState())) return;
    if (isAccountDeleted(failure)) await dispatch(leaveDeletedAccount(uid));
    else if (failure.kind === 'signedOut') await dispatch(leaveRevokedSession(uid));
    if (selectUid(getState()) === null) dispatch(healthChanged({ signInEnded: true }));
  };
}

function isAccountDeleted(failure: ApiFailure): boolean {
  return failure.kind === 'refused' && failure.code === 'account-deleted';
}

/** Firebase reports a deleted account and a revoked session alike, so records that the server lacks are kept. */
function leaveRevokedSession(uid: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!(await dispatch(signOut()))) return;
    const unsyncedRecords = recordsThatAre(getState().learners[uid]?.shelves ?? {}, 'pending', 'refused');
    if (unsyncedRecords.length > 0) return dispatch(removeAllDownloads());
    dispatch(erasureStarted(uid));
    await dispatch(finishErasure());
  };
}

function leaveDeletedAccount(uid: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { auth }) => {
    await auth.signOut();
    if (getState().session.guestClaimedBy === uid) {
      await dispatch(eraseLearner(GUEST));
      dispatch(guestClaimSettled());
    }
    dispatch(signedOut());
    dispatch(erasureStarted(uid));
    await dispatch(finishErasure());
  };
}

/** Removes the downloads and the data of `session.erasingUid`. After a kill or a storage error, launch runs it again. */
export function finishErasure(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { erasingUid } = getState().session;
    if (erasingUid === null) return;
    dispatch(removeAllDownloads());
    const [{ status }] = await Promise.allSettled([dispatch(eraseLearner(erasingUid))]);
    if (status === 'fulfilled') dispatch(erasureFinished());
  };
}
