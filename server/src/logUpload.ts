import type {MultipartFile} from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';

import {type LogFields, parseLogFields} from './logFields';
import {RelayError} from './relayError';

const LIMITS = {
  fileSize: 4 * 1024 * 1024,
  files: 1,
  fieldSize: 8 * 1024,
  fields: 16,
};

/** The largest valid body, with room for the multipart boundaries and headers. */
const MAX_BODY_BYTES = LIMITS.fileSize + (LIMITS.fields + 1) * LIMITS.fieldSize;

export interface LogUpload extends LogFields {
  content: Buffer;
}

function createTooLargeError(): RelayError {
  return new RelayError(413, 'The log is larger than 4 MiB.');
}

/** Rejects at the size limit, without waiting for the rest of the upload. */
function readFilePart(part: MultipartFile): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    part.file.once('limit', () => reject(createTooLargeError()));
    part.toBuffer().then(resolve, reject);
  });
}

async function readParts(request: FastifyRequest): Promise<LogUpload> {
  const values = new Map<string, string>();
  let content: Buffer | undefined;
  for await (const part of request.parts({limits: LIMITS})) {
    if (part.type === 'file') {
      content = await readFilePart(part);
    } else {
      // The parser has already decoded a part whose content type is JSON.
      const {fieldname, value} = part;
      values.set(
        fieldname,
        typeof value === 'string' ? value : JSON.stringify(value),
      );
    }
  }
  if (!content) {
    throw new RelayError(400, 'The log file is missing.');
  }
  return {...parseLogFields(values), content};
}

export async function readLogUpload(
  request: FastifyRequest,
): Promise<LogUpload> {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw createTooLargeError();
  }
  try {
    return await readParts(request);
  } catch (error) {
    throw error instanceof RelayError
      ? error
      : new RelayError(400, 'The upload could not be read.');
  }
}
