/** Injectable behaviour of one light. A rate is a probability from 0 to 1. */
export interface LightFaults {
  connectDelayMs?: number;
  /** Acknowledges `set` without storing the value. */
  ignoresWrites?: boolean;
  /** Answers `set` of these keys with `range`. */
  refusedKeys?: string[];
  /** Answers `clock` and `identify` with `unsupported`. */
  lacksOptionalCommands?: boolean;
  isTelemetrySilent?: boolean;
  /** Raw reply text by `get` key or command name. */
  replyOverrides?: Record<string, string>;
  /** Applies to the next `set` only. */
  nextWrite?: 'hang' | 'dropBeforeStoring' | 'dropAfterStoring';

  hasBadLogCrc?: boolean;
  announcedLogBytes?: number;
  /** Applies to the end marker too. */
  logLossRate?: number;
  logDuplicateRate?: number;
  logSwapRate?: number;
  logCorruptionRate?: number;
  /** Each of these log chunks is lost once. */
  lostLogChunkIndexes?: number[];
  /** Ends the next log stream silently after this fraction of its chunks. */
  logStallFraction?: number;
  logChunkDelayMs?: number;

  maxChunkBytes?: number;
  windowChunks?: number;
  eraseDelayMs?: number;
  chunkLossRate?: number;
  chunkCorruptionRate?: number;
  statusLossRate?: number;
  /** Drops the link once, when this fraction of an image is stored. */
  transferDropFraction?: number;
  swallowsCommitReply?: boolean;
  rebootDurationMs?: number;
  bootsOldImage?: boolean;
  resetsSettingsOnUpdate?: boolean;
}
