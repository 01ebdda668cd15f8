import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getTargetKey, type DownloadTarget } from '../../domain/downloads/downloadIndex';
import type { DownloadFailure } from '../../services/MediaStore';
import { downloadCompleted, downloadRemoved } from './downloads';
import { deviceReset } from './session';

export type JobFailure = Exclude<DownloadFailure, 'cancelled'>;

export interface DownloadJob {
  target: DownloadTarget;
  /** Part or all of the target was stored before this job began. */
  isUpdate: boolean;
  /** An integer from 0 to 100. */
  percent: number;
  /** Null while the job is queued or running. */
  failure: JobFailure | null;
}

/** By `getTargetKey`, in the order of the requests. */
type DownloadJobs = Record<string, DownloadJob>;
type JobAction<Field extends keyof DownloadJob = never> = PayloadAction<Pick<DownloadJob, 'target' | Field>>;

const initialState: DownloadJobs = {};

function deleteJob(jobs: DownloadJobs, { payload }: JobAction): void {
  delete jobs[getTargetKey(payload.target)];
}

/** The downloads that are queued, running or failed. They are not saved. */
export const downloadJobsSlice = createSlice({
  name: 'downloadJobs',
  initialState,
  reducers: {
    jobQueued(jobs, { payload }: JobAction<'isUpdate'>) {
      jobs[getTargetKey(payload.target)] = { ...payload, percent: 0, failure: null };
    },
    jobProgressed(jobs, { payload }: JobAction<'percent'>) {
      const job = jobs[getTargetKey(payload.target)];
      if (job) job.percent = payload.percent;
    },
    jobFailed(jobs, { payload }: JobAction<'failure'>) {
      const job = jobs[getTargetKey(payload.target)];
      if (job) job.failure = payload.failure;
    },
    interruptedJobsResumed(jobs) {
      for (const job of Object.values(jobs)) {
        if (job.failure === 'connection') job.failure = null;
      }
    },
    jobCancelled: deleteJob,
  },
  extraReducers: (builder) =>
    builder
      .addCase(downloadCompleted, deleteJob)
      .addCase(downloadRemoved, deleteJob)
      .addCase(deviceReset, () => initialState),
});

export const { jobQueued, jobProgressed, jobFailed, interruptedJobsResumed, jobCancelled } = downloadJobsSlice.actions;
