import {createHttpLogMailer} from '@api/adapters/httpLogMailer';
import {createHttpUpdateServer} from '@api/adapters/httpUpdateServer';
import {AppError} from '@api/errors';
import type {AppServices, UpdateServer} from '@api/types';

import {DEV_PORTS} from './ports';
import type {Simulation} from './simulation';

const ALLOWED_PROTOCOLS = ['http:', 'https:'];

interface NetworkOptions {
  /** The host that runs `npm run dev`. */
  hostname: string;
  openFilePart: (path: string) => Promise<Blob>;
  downloadFile: UpdateServer['downloadFile'];
}

/** The real HTTP adapters, pointed at the local servers. */
export function createNetworkServices(
  simulation: Simulation,
  {hostname, openFilePart, downloadFile}: NetworkOptions,
): Pick<AppServices, 'logMailer' | 'updateServer'> {
  const logMailer = createHttpLogMailer({
    relayUrl: `http://${hostname}:${DEV_PORTS.relay}`,
    allowedProtocols: ALLOWED_PROTOCOLS,
    openFilePart,
  });

  function addFaultQuery(url: string): string {
    const fault = simulation.updateServerFault;
    return fault ? `${url}?fault=${fault}` : url;
  }

  function createUpdateServer(): UpdateServer {
    return createHttpUpdateServer({
      manifestUrl: addFaultQuery(
        `http://${hostname}:${DEV_PORTS.updateServer}/manifest.json`,
      ),
      allowedProtocols: ALLOWED_PROTOCOLS,
      downloadFile: request =>
        downloadFile({...request, url: addFaultQuery(request.url)}),
    });
  }

  async function runIfOnline<T>(request: () => Promise<T>): Promise<T> {
    if (!simulation.isOnline) {
      throw new AppError('networkUnreachable', 'Simulation.isOnline is false');
    }
    return request();
  }

  return {
    updateServer: {
      fetchManifest: signal =>
        runIfOnline(() => createUpdateServer().fetchManifest(signal)),
      downloadFile: request =>
        runIfOnline(() => createUpdateServer().downloadFile(request)),
    },
    logMailer: {
      sendLog: (log, replyTo) =>
        runIfOnline(() => logMailer.sendLog(log, replyTo)),
    },
  };
}
