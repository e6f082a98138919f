import {type FastifyInstance, fastify} from 'fastify';
import {Readable} from 'node:stream';
import {setTimeout as waitForTimeout} from 'node:timers/promises';

import {CATALOG_IMAGES, buildManifest} from '../fakes/firmwareCatalog';
import type {UpdateServerFault} from '../simulation';
import {invertLastByte} from '../simulator/wire';

// About 270 kB/s, so that a download shows its progress.
const PART_BYTES = 16_384;
const PART_INTERVAL_MS = 60;

interface Route {
  Querystring: {fault?: UpdateServerFault};
  Params: {fileName: string};
}

async function* streamParts(content: Uint8Array): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < content.length; offset += PART_BYTES) {
    yield content.subarray(offset, offset + PART_BYTES);
    await waitForTimeout(PART_INTERVAL_MS);
  }
}

/** Stands in for the maker's server. `?fault=` selects a fault for one request. */
export function createUpdateServer(): FastifyInstance {
  const server = fastify({forceCloseConnections: true});

  server.addHook<Route>('preHandler', async (request, reply) => {
    if (request.query.fault === 'hang') {
      reply.hijack();
    } else if (request.query.fault === 'error') {
      throw new Error('Injected failure: fault=error');
    }
  });

  server.get('/manifest.json', async request =>
    buildManifest(`http://${request.host}/images`),
  );

  server.get<Route>('/images/:fileName', (request, reply) => {
    const content = CATALOG_IMAGES.get(request.params.fileName);
    if (!content) {
      return reply.callNotFound();
    }
    const isCorrupt = request.query.fault === 'corrupt';
    return reply
      .type('application/octet-stream')
      .send(
        Readable.from(
          streamParts(isCorrupt ? invertLastByte(content) : content),
        ),
      );
  });

  return server;
}
