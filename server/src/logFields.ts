import {z} from 'zod';

import {RelayError} from './relayError';

const MAX_NOTE_LENGTH = 500;
const MAX_ADDRESS_LENGTH = 254;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

// lightId and replyTo reach mail headers, so both allow one plain value only.
const fieldsSchema = z.object({
  lightId: z
    .string({error: 'The light’s id is missing or not valid.'})
    .regex(/^[A-Za-z0-9-]{1,40}$/),
  replyTo: z
    .email({error: 'The reply-to e-mail address is not valid.'})
    .max(MAX_ADDRESS_LENGTH),
  note: z
    .string({error: `The note is longer than ${MAX_NOTE_LENGTH} characters.`})
    .max(MAX_NOTE_LENGTH)
    .optional(),
  firmwareVersion: z
    .string({error: 'The firmware version is not valid.'})
    .regex(/^[\w.+-]{1,64}$/)
    .optional(),
  settings: z
    .string()
    .transform(parseJson)
    .pipe(
      z.record(z.string(), z.unknown(), {
        error: 'The light’s settings are not valid.',
      }),
    )
    .optional(),
});

export type LogFields = z.infer<typeof fieldsSchema>;

export function parseLogFields(values: Map<string, string>): LogFields {
  // Browsers send each line break as CRLF. An empty field counts as absent.
  const normalizedEntries = [...values]
    .map(([name, value]) => [name, value.replaceAll('\r\n', '\n').trim()])
    .filter(([, value]) => value);
  const result = fieldsSchema.safeParse(Object.fromEntries(normalizedEntries));
  if (!result.success) {
    const messages = new Set(result.error.issues.map(({message}) => message));
    throw new RelayError(400, [...messages].join(' '));
  }
  return result.data;
}
