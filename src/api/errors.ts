/** `src/i18n/en/errors.ts` maps each code to the text that users see. */
export const ERROR_CODES = [
  // Radio
  'bluetoothOff',
  'bluetoothUnsupported',
  'permissionDenied',
  'locationOff',
  'scanFailed',
  // Connection
  'connectFailed',
  'connectTimeout',
  'wrongLight',
  'disconnected',
  // Commands
  'commandFailed',
  'commandTimeout',
  'commandRefused',
  'commandUnsupported',
  'invalidReply',
  'settingsNotAccepted',
  'clockNotSet',
  // Transfers
  'transferStalled',
  'mtuTooSmall',
  // Logs
  'logCrcMismatch',
  'logTooLarge',
  'relayNotConfigured',
  'relayRefused',
  'sendInterrupted',
  // Firmware
  'updateServerNotConfigured',
  'updateServerRefused',
  'manifestInvalid',
  'imageCorrupt',
  'imageCrcMismatch',
  'imageWrongModel',
  'imageNotNewer',
  'batteryTooLow',
  'updateInterrupted',
  'updateNotConfirmed',
  'updateNotApplied',
  // Phone
  'networkUnreachable',
  'insecureUrl',
  'storageReadFailed',
  'storageWriteFailed',
  'shareFailed',
  'settingsPageUnavailable',
  'cancelled',
  'unknown',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

export class RelayRefusalError extends AppError {
  /** The relay's explanation for the user. */
  readonly relayText: string | null;

  constructor(status: number, relayText: string | null) {
    super('relayRefused', `Relay refused the log: status=${status}`);
    this.relayText = relayText;
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return codes.includes(getErrorCode(error));
}

/** Rejection handler for a best-effort operation whose failure changes nothing. */
export function ignoreError(): undefined {
  return undefined;
}

/** Converts a failure of `task` to an AppError with `code`, unless it is one. */
export async function wrapErrors<T>(
  code: ErrorCode,
  operation: string,
  task: () => T | Promise<T>,
): Promise<T> {
  try {
    return await task();
  } catch (cause) {
    throw cause instanceof AppError
      ? cause
      : new AppError(code, `Failed ${operation}`, {cause});
  }
}
