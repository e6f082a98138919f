import type {FastifyInstance} from 'fastify';

import {parseConfig} from '../../server/src/config';
import {createRelay} from '../../server/src/relay';
import {DEV_PORTS} from '../ports';
import {createInboxSite} from './inboxSite';
import {buildRelayEnvironment, startSmtpInbox} from './smtpInbox';
import {createUpdateServer} from './updateServer';

/** Serves the browser preview, which needs CORS, and phones on the local network. */
async function listenForApp(
  server: FastifyInstance,
  port: number,
): Promise<void> {
  server.addHook('onRequest', async (_request, reply) => {
    reply.raw.setHeader('access-control-allow-origin', '*');
  });
  await server.listen({host: '0.0.0.0', port});
}

export async function startDevServers(): Promise<void> {
  const inbox = await startSmtpInbox();
  const relayConfig = parseConfig(buildRelayEnvironment(inbox.port));
  const relay = await createRelay(relayConfig);
  relay.log.level = 'warn';
  await listenForApp(relay, DEV_PORTS.relay);
  await listenForApp(createUpdateServer(), DEV_PORTS.updateServer);
  await createInboxSite(inbox.messages).listen({port: DEV_PORTS.inbox});
}
