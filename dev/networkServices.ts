import {createHttpLogMailer} from '@api/adapters/httpLogMailer';
import {AppError} from '@api/errors';
import type {AppServices} from '@api/types';

import {DEV_PORTS} from './ports';
import type {Simulation} from './simulation';

const ALLOWED_PROTOCOLS = ['http:', 'https:'];

interface NetworkOptions {
  /** The host that runs `npm run dev`. */
  hostname: string;
  openFilePart: (path: string) => Promise<Blob>;
}

/** The real HTTP adapters, pointed at the local servers. */
export function createNetworkServices(
  simulation: Simulation,
  {hostname, openFilePart}: NetworkOptions,
): Pick<AppServices, 'logMailer'> {
  const logMailer = createHttpLogMailer({
    relayUrl: `http://${hostname}:${DEV_PORTS.relay}`,
    allowedProtocols: ALLOWED_PROTOCOLS,
    openFilePart,
  });

  async function runIfOnline<T>(request: () => Promise<T>): Promise<T> {
    if (!simulation.isOnline) {
      throw new AppError('networkUnreachable', 'Simulation.isOnline is false');
    }
    return request();
  }

  return {
    logMailer: {
      sendLog: (log, replyTo) =>
        runIfOnline(() => logMailer.sendLog(log, replyTo)),
    },
  };
}
