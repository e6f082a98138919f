import {sort} from 'd3-array';
import {z} from 'zod';

import {settingsSnapshotSchema} from './settings';

export const MAX_LOG_COUNT = 20;
export const MAX_NOTE_LENGTH = 500;

export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH);

export const replyToSchema = z.string().trim().pipe(z.email());

export const sendErrorCodeSchema = z
  .enum([
    'networkUnreachable',
    'relayRefused',
    'relayNotConfigured',
    'insecureUrl',
    'sendInterrupted',
    'storageReadFailed',
    'unknown',
  ])
  .catch('unknown');

export const logFileSchema = z.object({
  id: z.string(),
  lightId: z.string(),
  createdAt: z.iso.datetime(),
  sizeBytes: z.int(),
  path: z.string(),
  note: noteSchema,
  sendState: z.enum(['unsent', 'sending', 'sent', 'failed']),
  sentAt: z.iso.datetime().nullable(),
  errorCode: sendErrorCodeSchema.nullable(),
  /** The relay's own text for a refusal. */
  error: z.string().nullable(),
  // Copied at download time, so that the log outlives its saved light.
  lightName: z.string(),
  firmwareVersion: z.string(),
  settings: settingsSnapshotSchema.nullable(),
});

export type LogFile = z.infer<typeof logFileSchema>;

export function listLogsOfLight(
  logs: Record<string, LogFile>,
  lightId: string,
): LogFile[] {
  return Object.values(logs).filter(log => log.lightId === lightId);
}

export function sortLogsNewestFirst(logs: Record<string, LogFile>): LogFile[] {
  return sort(Object.values(logs), ({createdAt}) => createdAt).reverse();
}

/** Returns the log that the next download replaces; undefined below the cap. */
export function findLogToReplace(
  logs: Record<string, LogFile>,
): LogFile | undefined {
  const sortedLogs = sortLogsNewestFirst(logs);
  return sortedLogs.length >= MAX_LOG_COUNT ? sortedLogs.at(-1) : undefined;
}

export function needsSending({sendState}: LogFile): boolean {
  return sendState === 'unsent' || sendState === 'failed';
}
