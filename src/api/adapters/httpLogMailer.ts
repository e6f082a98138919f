import {z} from 'zod';

import type {LogFile} from '@domain/logFile';

import {runWithDeadline} from '../async/deadline';
import {AppError, RelayRefusalError, wrapErrors} from '../errors';
import {parseJson} from '../json';
import type {LogMailer} from '../types';
import {assertAllowedUrl} from './allowedUrl';

const SEND_TIMEOUT_MS = 20_000;
const MAX_REFUSAL_TEXT_LENGTH = 500;

const relayReplySchema = z.object({
  ok: z.boolean(),
  error: z.string().min(1).max(MAX_REFUSAL_TEXT_LENGTH).nullable().catch(null),
});

interface HttpLogMailerOptions {
  /** The relay's address, with or without its `/logs` path. */
  relayUrl: string;
  allowedProtocols: readonly string[];
  /**
   * Returns a stored file as a form part. On the phone that is expo-file-system's
   * File: expo/fetch rejects `{uri}` parts, and a Blob cannot be built from bytes.
   */
  openFilePart: (path: string) => Promise<Blob>;
}

function buildForm(log: LogFile, replyTo: string, filePart: Blob): FormData {
  const form = new FormData();
  form.append('lightId', log.lightId);
  form.append('replyTo', replyTo);
  form.append('note', log.note);
  form.append('firmwareVersion', log.firmwareVersion);
  if (log.settings) {
    form.append('settings', JSON.stringify(log.settings));
  }
  form.append('file', filePart);
  return form;
}

async function assertAccepted(response: Response): Promise<void> {
  const {status} = response;
  const reply = relayReplySchema.safeParse(
    parseJson(await response.text()),
  ).data;
  // Anything else comes from a Wi-Fi sign-in page or a gateway, not the relay.
  if (!reply) {
    throw new AppError(
      'networkUnreachable',
      `Not a relay reply: status=${status}`,
    );
  }
  if (!reply.ok || !response.ok) {
    throw new RelayRefusalError(status, reply.error);
  }
}

export function createHttpLogMailer({
  relayUrl,
  allowedProtocols,
  openFilePart,
}: HttpLogMailerOptions): LogMailer {
  const uploadUrl = relayUrl.replace(/(\/logs)?\/?$/, '/logs');
  return {
    sendLog: async (log, replyTo) => {
      assertAllowedUrl(uploadUrl, allowedProtocols);
      const body = buildForm(log, replyTo, await openFilePart(log.path));
      const operation = `POST ${uploadUrl}`;
      await runWithDeadline(
        {
          operation,
          timeoutMs: SEND_TIMEOUT_MS,
          timeoutCode: 'networkUnreachable',
        },
        signal =>
          wrapErrors('networkUnreachable', operation, async () =>
            assertAccepted(
              await fetch(uploadUrl, {
                method: 'POST',
                body,
                signal,
                redirect: 'error',
              }),
            ),
          ),
      );
    },
  };
}
