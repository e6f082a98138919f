import {once} from 'node:events';
import {request} from 'node:http';
import {createServer} from 'node:net';

import {listenOnLoopback, startRelay} from '../../test/helpers/relayFixture';

jest.useRealTimers();

const MAX_FILE_BYTES = 4 * 1024 * 1024;
const INJECTED_HEADER = '\r\nBcc: other@example.com';

describe('support mail', () => {
  it('names the light, its firmware and its settings', async () => {
    const {inbox, postLog} = await startRelay();

    await postLog({
      firmwareVersion: '2.3.0',
      settings: '{"motionHoldSec":60,"schedule":null}',
    });

    expect(inbox.messages[0].mail.text).toMatch(
      /Light: M3-24100417\nFirmware: 2\.3\.0.*Hold time \(s\): 60\n\n/s,
    );
  });

  it.each(['Pôle 北 🌙', '<b>dark</b>\n.\nat 3 am', `${'x\n'.repeat(249)}xx`])(
    'carries note %# as plain text',
    async note => {
      const {inbox, postLog} = await startRelay();

      await postLog({note});

      expect(inbox.messages[0].mail).toMatchObject({
        html: false,
        text: expect.stringContaining(note),
      });
    },
  );

  it('goes to the support address only', async () => {
    const {inbox, postLog} = await startRelay();

    await postLog({
      to: 'other@example.com',
      note: `x${INJECTED_HEADER}`,
      settings: JSON.stringify({[INJECTED_HEADER]: INJECTED_HEADER}),
      file: new File(['x'], `log${INJECTED_HEADER}`),
    });

    expect(inbox.messages[0].recipients).toEqual(['support@duskline.example']);
    expect(inbox.messages[0].mail.headers.has('bcc')).toBe(false);
  });
});

describe('request validation', () => {
  it.each([
    {lightId: `M3-1${INJECTED_HEADER}`},
    {lightId: undefined},
    {replyTo: `a@example.com${INJECTED_HEADER}`},
    {replyTo: 'a@example.com, b@example.com'},
    {firmwareVersion: '<script>'},
    {note: 'x'.repeat(501)},
    {settings: '{"truncated'},
    {file: undefined},
  ])('answers 400 for invalid form %#', async overrides => {
    const {inbox, postLog} = await startRelay();

    const response = await postLog(overrides);

    expect(response.status).toBe(400);
    expect(await response.json()).toEqual({
      ok: false,
      error: expect.stringMatching(/^The /),
    });
    expect(inbox.messages).toEqual([]);
  });

  it('answers 400 for a body that is not multipart', async () => {
    const {url} = await startRelay();

    const response = await fetch(`${url}/logs`, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: '{',
    });

    expect(response.status).toBe(400);
  });

  it.each([
    [0, 200],
    [MAX_FILE_BYTES, 200],
    [MAX_FILE_BYTES + 1, 413],
  ])('answers a file of %i bytes with %i', async (sizeBytes, status) => {
    const {postLog} = await startRelay();

    expect(
      (await postLog({file: new Blob([Buffer.alloc(sizeBytes)])})).status,
    ).toBe(status);
  });

  it('answers 413 before an oversized chunked upload has ended', async () => {
    const {url} = await startRelay();
    const upload = request(`${url}/logs`, {
      method: 'POST',
      headers: {'content-type': 'multipart/form-data; boundary=x'},
    });

    upload.write(
      '--x\r\nContent-Disposition: form-data; name="file"; filename="log"\r\n\r\n',
    );
    upload.write(Buffer.alloc(MAX_FILE_BYTES + 100_000));
    const [response] = await once(upload, 'response');
    upload.destroy();

    expect(response.statusCode).toBe(413);
  });
});

describe('rate limit', () => {
  async function exhaustLimit(postLog, headers) {
    await Promise.all(
      Array.from({length: 60}, () => postLog({file: undefined}, headers)),
    );
  }

  it('lets 20 logs through', async () => {
    const {inbox, postLog} = await startRelay();

    await Promise.all(Array.from({length: 20}, () => postLog()));

    expect(inbox.messages).toHaveLength(20);
  });

  it('answers 429 with Retry-After, whatever X-Forwarded-For says', async () => {
    const {postLog} = await startRelay();
    await exhaustLimit(postLog);

    const response = await postLog({}, {'x-forwarded-for': '127.0.0.2'});

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it('counts each client separately behind a trusted proxy', async () => {
    const {postLog} = await startRelay({
      getEnvironment: () => ({TRUST_PROXY: 'true'}),
    });
    await exhaustLimit(postLog, {'x-forwarded-for': '127.0.0.2'});

    expect((await postLog({}, {'x-forwarded-for': '127.0.0.3'})).status).toBe(
      200,
    );
  });
});

describe('SMTP failures', () => {
  it('answers 502 when the server is down', async () => {
    const {inbox, postLog} = await startRelay();
    await inbox.close();

    expect((await postLog()).status).toBe(502);
  });

  it('answers 502 when the 15 s deadline ends a hanging exchange', async () => {
    const deadline = new AbortController();
    const createTimeout = jest
      .spyOn(AbortSignal, 'timeout')
      .mockReturnValueOnce(deadline.signal);
    const port = await listenOnLoopback(createServer(() => deadline.abort()));
    const {postLog} = await startRelay({
      getEnvironment: () => ({SMTP_URL: `smtp://127.0.0.1:${port}`}),
    });

    expect((await postLog()).status).toBe(502);
    expect(createTimeout).toHaveBeenCalledWith(15_000);
  });

  it('sends no credentials to a server without TLS', async () => {
    const onAuth = jest.fn((_auth, _session, done) =>
      done(null, {user: 'relay'}),
    );
    const {postLog} = await startRelay({
      smtpOptions: {onAuth, allowInsecureAuth: true},
      getEnvironment: port => ({
        SMTP_URL: `smtp://relay:secret@127.0.0.1:${port}?ignoreTLS=true&requireTLS=false`,
      }),
    });

    expect((await postLog()).status).toBe(502);
    expect(onAuth).not.toHaveBeenCalled();
  });

  it('logs neither addresses nor the note', async () => {
    const {logLines, postLog} = await startRelay({
      smtpOptions: {
        onRcptTo: ({address}, _session, done) =>
          done(new Error(`Unknown ${address}`)),
      },
    });
    logLines.length = 0;

    await postLog({note: 'private note'});

    expect(logLines.join()).toContain('"statusCode":502');
    expect(logLines.join()).not.toMatch(/@|private note|127\.0\.0\.1/);
  });
});

describe('operation', () => {
  it('answers the health route', async () => {
    const {url} = await startRelay();

    expect((await fetch(`${url}/health`)).status).toBe(200);
  });

  it('finishes a request in progress on shutdown', async () => {
    let shutdown;
    const {relay, postLog} = await startRelay({
      smtpOptions: {
        onConnect: (_session, done) => {
          shutdown = relay.close();
          done();
        },
      },
    });

    expect(await (await postLog()).json()).toEqual({ok: true});
    await shutdown;
  });
});
