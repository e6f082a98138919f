import {z} from 'zod';

import {versionSchema} from '@domain/light';
import {lightSettingsSchema} from '@domain/settings';

import {ERROR_CODES, type ErrorCode} from '../errors';

export const updateJobSchema = z.object({
  lightId: z.string(),
  version: versionSchema,
  state: z.enum([
    'idle',
    'downloading',
    'verifying',
    'transferring',
    'rebooting',
    'done',
    'failed',
  ]),
  /** As of the last transition. Live progress is not stored. */
  bytesSent: z.int(),
  error: z.enum(ERROR_CODES).catch('unknown').nullable(),
  /** Read from the light when the job started. */
  battV: z.number().nullable(),
  settingsBefore: lightSettingsSchema.nullable(),
  settingsAfter: lightSettingsSchema.nullable(),
});

export type UpdateJob = z.infer<typeof updateJobSchema>;
export type UpdateState = UpdateJob['state'];
export type RunningJob = UpdateJob & {
  state: Exclude<UpdateState, 'done' | 'failed'>;
};

const NEXT_STATES: Record<UpdateState, UpdateState[]> = {
  // In `idle` the model, version and battery are being checked.
  idle: ['downloading', 'verifying', 'failed'],
  downloading: ['verifying', 'failed'],
  verifying: ['transferring', 'failed'],
  transferring: ['rebooting', 'failed'],
  rebooting: ['done', 'failed'],
  // A later connection can confirm the update, or give the failure its reason.
  failed: ['done', 'failed'],
  done: [],
};

/** The update was refused before any chunk was sent. */
const INSTALL_REFUSAL_CODES: (ErrorCode | null)[] = [
  'batteryTooLow',
  'imageWrongModel',
  'imageNotNewer',
];

export function createUpdateJob(lightId: string, version: string): UpdateJob {
  return {
    lightId,
    version,
    state: 'idle',
    bytesSent: 0,
    error: null,
    battV: null,
    settingsBefore: null,
    settingsAfter: null,
  };
}

export function transitionJob(
  job: UpdateJob,
  state: UpdateState,
  error: ErrorCode | null = null,
): UpdateJob {
  if (!NEXT_STATES[job.state].includes(state)) {
    throw new Error(
      `Invalid update transition: from=${job.state}, to=${state}`,
    );
  }
  return {...job, state, error};
}

export function isJobRunning(job: UpdateJob): job is RunningJob {
  return job.state !== 'done' && job.state !== 'failed';
}

export function isJobRefused({error}: UpdateJob): boolean {
  return INSTALL_REFUSAL_CODES.includes(error);
}

/** Ends a job that was running when the app's process ended. */
export function interruptJob(job: UpdateJob): UpdateJob {
  const isCommitSent = job.state === 'rebooting';
  return transitionJob(
    job,
    'failed',
    isCommitSent ? 'updateNotConfirmed' : 'updateInterrupted',
  );
}

/** Decides a rebooting or failed job from the version that the light reports. */
export function concludeJob(job: UpdateJob, actualVersion: string): UpdateJob {
  if (actualVersion === job.version) {
    return transitionJob(job, 'done');
  }
  const isUnconfirmed =
    job.state === 'rebooting' || job.error === 'updateNotConfirmed';
  return isUnconfirmed ? transitionJob(job, 'failed', 'updateNotApplied') : job;
}
