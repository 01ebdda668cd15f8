import { isAnyOf } from '@reduxjs/toolkit';
import type { DownloadTarget } from '../../domain/downloads/downloadIndex';
import { deleteUnreferencedFiles, reconcileDownloads } from '../actions/downloadedFiles';
import { runDownloadJob } from '../actions/downloads';
import type { RootState } from '../rootReducer';
import { serializeCalls } from '../serializeCalls';
import { selectDownloadJob, selectDownloads, selectPendingJobs } from '../selectors/downloads';
import { selectInForeground, selectOnline } from '../selectors/deviceStatus';
import { interruptedJobsResumed, jobFailed, jobQueued } from '../slices/downloadJobs';
import type { AppThunk, StartListening } from '../types';
import { createBecomesTruePredicate, createChangePredicate } from './predicates';

const canTransfer = (state: RootState) => selectOnline(state) && selectInForeground(state);

/** Runs download jobs and file deletions in series, because they share files. */
export function startDownloadQueue(startListening: StartListening): AppThunk {
  return (dispatch, getState, { media }) => {
    if (!media) return;

    const runJob = async (target: DownloadTarget) => {
      const controller = new AbortController();
      const stopListening = startListening({
        predicate: (_, state) => selectDownloadJob(state, target)?.failure !== null,
        effect: () => controller.abort(),
      });
      await dispatch(runDownloadJob(media, target, controller.signal));
      stopListening();
    };

    // If the files cannot be listed, the index stays as it is until the next launch.
    const reconciliation = dispatch(reconcileDownloads(media)).catch(() => undefined);

    let currentJob: Promise<void> | undefined;
    const processQueue = serializeCalls(async () => {
      await reconciliation;
      for (;;) {
        await dispatch(deleteUnreferencedFiles(media));
        const [job] = selectPendingJobs(getState());
        if (!job) return;
        currentJob = runJob(job.target);
        await currentJob;
      }
    });

    startListening({ matcher: isAnyOf(jobQueued, interruptedJobsResumed), effect: processQueue });
    startListening({ predicate: createChangePredicate(selectDownloads), effect: processQueue });

    // Offline, a job fails at once instead of waiting for the transfer's timeout.
    startListening({
      predicate: (action, state, previousState) =>
        !selectOnline(state) && (selectOnline(previousState) || jobQueued.match(action)),
      effect() {
        for (const { target } of selectPendingJobs(getState())) dispatch(jobFailed({ target, failure: 'connection' }));
      },
    });

    // A phone also cuts the transfers of an app in the background, and may report that only after the app returns.
    startListening({
      predicate: createBecomesTruePredicate(canTransfer),
      async effect() {
        dispatch(interruptedJobsResumed());
        await currentJob;
        if (canTransfer(getState())) dispatch(interruptedJobsResumed());
      },
    });

    void processQueue();
  };
}
