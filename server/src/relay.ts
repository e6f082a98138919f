import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import {type FastifyInstance, LogController, fastify} from 'fastify';
import {z} from 'zod';

import type {RelayConfig} from './config';
import {readLogUpload} from './logUpload';
import {RelayError} from './relayError';
import {createSmtpSender} from './smtpSender';
import {buildSupportMail} from './supportMail';

/** Three phones behind one address can each send all 20 of their logs at once. */
const RATE_LIMIT = {max: 60, timeWindow: 60_000};
const REQUEST_TIMEOUT_MS = 60_000;

/** For TRUST_PROXY=true. Trusting every hop would let a client forge its address. */
const PRIVATE_NETWORKS = 'loopback,linklocal,uniquelocal';

/** An error's message can quote an address or a credential; these fields cannot. */
const loggableErrorSchema = z
  .object({name: z.string(), code: z.unknown(), responseCode: z.number()})
  .partial();

interface LogStream {
  write(line: string): void;
}

export async function createRelay(
  config: RelayConfig,
  logStream: LogStream = process.stdout,
): Promise<FastifyInstance> {
  const sendMail = createSmtpSender(config.SMTP_URL);
  const relay = fastify({
    logger: {stream: logStream},
    // The default request log contains the client's address.
    logController: new LogController({disableRequestLogging: true}),
    trustProxy:
      config.TRUST_PROXY === true ? PRIVATE_NETWORKS : config.TRUST_PROXY,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });

  await relay.register(multipart);
  await relay.register(rateLimit, {
    global: false,
    errorResponseBuilder: () =>
      new RelayError(429, 'Too many logs at once. Try again in a minute.'),
  });

  relay.setErrorHandler((error, request, reply) => {
    const {statusCode, message} =
      error instanceof RelayError
        ? error
        : new RelayError(500, 'Support’s mail service failed. Try later.');
    const cause = error instanceof RelayError ? error.cause : error;
    request.log.warn(
      {statusCode, cause: loggableErrorSchema.safeParse(cause).data},
      'Request failed',
    );
    return reply.code(statusCode).send({ok: false, error: message});
  });

  // Lets every content type reach readLogUpload, which refuses it with 400.
  relay.removeContentTypeParser(['application/json', 'text/plain']);
  relay.addContentTypeParser('*', (_request, _payload, done) => done(null));

  // A keep-alive connection that was busy at shutdown would otherwise delay it.
  relay.addHook('onSend', async (_request, reply) => {
    if (!relay.server.listening) {
      reply.raw.setHeader('connection', 'close');
    }
  });

  relay.get('/health', async () => ({ok: true}));

  relay.post('/logs', {config: {rateLimit: RATE_LIMIT}}, async request => {
    const upload = await readLogUpload(request);
    try {
      await sendMail(buildSupportMail(config, upload));
    } catch (cause) {
      throw new RelayError(
        502,
        'Support’s mail server is not available. Try later.',
        {cause},
      );
    }
    request.log.info({sizeBytes: upload.content.length}, 'Log relayed');
    return {ok: true};
  });

  return relay;
}
