import {once} from 'node:events';

import {
  buildRelayEnvironment,
  startSmtpInbox,
} from '../../dev/servers/smtpInbox';
import {parseConfig} from '../../server/src/config';
import {createRelay} from '../../server/src/relay';

const cleanups = [];

afterEach(() => Promise.all(cleanups.splice(0).map(cleanUp => cleanUp())));

/** Listens on a free loopback port until the test ends, and returns the port. */
export async function listenOnLoopback(server) {
  const sockets = new Set();
  server.on('connection', socket => sockets.add(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  cleanups.push(() => {
    server.close();
    sockets.forEach(socket => socket.destroy());
  });
  return server.address().port;
}

/** Starts the real relay in front of a real SMTP server, until the test ends. */
export async function startRelay({smtpOptions, getEnvironment} = {}) {
  const inbox = await startSmtpInbox(smtpOptions);
  const logLines = [];
  const relay = await createRelay(
    parseConfig({
      ...buildRelayEnvironment(inbox.port),
      ...getEnvironment?.(inbox.port),
    }),
    {write: line => logLines.push(line)},
  );
  const url = await relay.listen({host: '127.0.0.1', port: 0});
  cleanups.push(inbox.close, () => {
    relay.server.closeAllConnections();
    return relay.close();
  });

  function postLog(overrides = {}, headers = {}) {
    const body = new FormData();
    const fields = {
      lightId: 'M3-24100417',
      replyTo: 'installer@example.com',
      file: new Blob(['time,battV\n']),
      ...overrides,
    };
    for (const [name, value] of Object.entries(fields)) {
      if (value !== undefined) {
        body.append(name, value);
      }
    }
    return fetch(`${url}/logs`, {method: 'POST', body, headers});
  }

  return {relay, url, inbox, logLines, postLog};
}
