import {createServer} from 'node:http';

import {createHttpUpdateServer} from '@api/adapters/httpUpdateServer';
import {fetchReleases} from '@api/firmware/manifest';

import {createUpdateServer} from '../../dev/servers/updateServer';
import {listenOnLoopback} from '../helpers/relayFixture';

jest.useRealTimers();

const {signal} = new AbortController();

async function fetchFromServer(server, query = '') {
  const port = await listenOnLoopback(server);
  const manifestUrl = `http://127.0.0.1:${port}/manifest.json${query}`;
  return fetchReleases(
    createHttpUpdateServer({manifestUrl, allowedProtocols: ['http:']}),
    signal,
  );
}

describe('HTTP update server client', () => {
  it('reads the manifest of the local update server', async () => {
    const {server} = await createUpdateServer().ready();

    expect(await fetchFromServer(server)).toContainEqual(
      expect.objectContaining({
        model: 'M3',
        version: '2.4.1',
        sizeBytes: 412_672,
      }),
    );
  });

  it('reports status 500 as a refusal', async () => {
    const {server} = await createUpdateServer().ready();

    await expect(fetchFromServer(server, '?fault=error')).rejects.toMatchObject(
      {code: 'updateServerRefused'},
    );
  });

  it('refuses a manifest above 1 MiB before it has ended', async () => {
    const server = createServer((_request, response) =>
      response.write(' '.repeat(1024 * 1024 + 1)),
    );

    await expect(fetchFromServer(server)).rejects.toMatchObject({
      code: 'manifestInvalid',
    });
  });

  it('refuses an HTTP image when only HTTPS is allowed', async () => {
    const downloadFile = jest.fn();
    const client = createHttpUpdateServer({
      allowedProtocols: ['https:'],
      downloadFile,
    });

    await expect(
      client.downloadFile({url: 'http://127.0.0.1/m3.bin'}),
    ).rejects.toMatchObject({code: 'insecureUrl'});

    expect(downloadFile).not.toHaveBeenCalled();
  });
});
