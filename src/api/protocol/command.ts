import {z} from 'zod';

import {AppError, type ErrorCode} from '../errors';
import {decodeJson} from '../json';

/** One exchange on the command characteristic. */
export interface Command<Reply = unknown> {
  request: {cmd: string} & Record<string, unknown>;
  /** Parses the fields of a reply with `ok: true`. */
  replySchema: z.ZodType<Reply>;
}

/** Accepts a reply that has no fields besides `ok`. */
export const emptyReplySchema = z.object({});

const ERROR_CODES_BY_REPLY_ERROR = new Map<unknown, ErrorCode>([
  ['unsupported', 'commandUnsupported'],
  ['mtu', 'mtuTooSmall'],
  ['battery', 'batteryTooLow'],
  ['model', 'imageWrongModel'],
  ['version', 'imageNotNewer'],
  ['crc', 'imageCrcMismatch'],
]);

/** The light answered `ok: false`. */
export class RefusalError extends AppError {}

const replyStatusSchema = z.object({
  ok: z.boolean(),
  err: z.unknown().optional(),
});

function validateReply<T>(
  schema: z.ZodType<T>,
  reply: unknown,
  cmd: string,
): T {
  const result = schema.safeParse(reply);
  if (!result.success) {
    throw new AppError(
      'invalidReply',
      `Invalid reply: cmd=${cmd}, issues=${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

/** Throws RefusalError, or an AppError with the code `invalidReply`. */
export function parseReply<Reply>(
  {request: {cmd}, replySchema}: Command<Reply>,
  value: Uint8Array,
): Reply {
  const reply = decodeJson(value);
  const {ok, err} = validateReply(replyStatusSchema, reply, cmd);
  if (!ok) {
    throw new RefusalError(
      ERROR_CODES_BY_REPLY_ERROR.get(err) ?? 'commandRefused',
      `Command refused: cmd=${cmd}, err=${JSON.stringify(err)}`,
    );
  }
  return validateReply(replySchema, reply, cmd);
}

export function buildGetCommand<Value>(
  key: string,
  valueSchema: z.ZodType<Value>,
): Command<Value> {
  return {
    request: {cmd: 'get', key},
    replySchema: z
      .record(z.string(), z.unknown())
      .transform(reply => reply[key])
      .pipe(valueSchema),
  };
}

export function buildSetCommand(key: string, value: unknown): Command {
  return {request: {cmd: 'set', [key]: value}, replySchema: emptyReplySchema};
}
