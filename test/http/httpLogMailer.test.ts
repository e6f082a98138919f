import {createServer} from 'node:http';

import {createHttpLogMailer} from '@api/adapters/httpLogMailer';

import {TestApp} from '../helpers/TestApp';
import {areBytesEqual} from '../helpers/linkedLight';
import {listenOnLoopback, startRelay} from '../helpers/relayFixture';
import {runToCompletion} from '../helpers/virtualTime';

const REPLY_TO = 'installer@example.com';
const LOG = {
  lightId: 'M3-24100417',
  note: '',
  firmwareVersion: '2.3.0',
  settings: null,
};

function createMailer(relayUrl, overrides = {}) {
  return createHttpLogMailer({
    relayUrl,
    allowedProtocols: ['http:'],
    openFilePart: async () => new Blob(['log']),
    ...overrides,
  });
}

beforeEach(() => jest.useRealTimers());

describe('HTTP log mailer', () => {
  it('carries a log from the light to the SMTP server byte for byte', async () => {
    const {url, inbox} = await startRelay();
    jest.useFakeTimers();
    const app = new TestApp();
    app.serviceOverrides = {
      logMailer: createMailer(url, {
        openFilePart: async path => new Blob([app.phone.files.get(path)]),
      }),
    };
    await app.start();
    await app.connect();
    await runToCompletion(app.state.downloadLightLog(app.light.id));
    const expectedContent = app.light.state.createLog();
    jest.useRealTimers();

    await app.state.sendLogs(Object.keys(app.state.logs), REPLY_TO);

    const {attachments, replyTo} = inbox.messages[0].mail;
    expect(areBytesEqual(attachments[0].content, expectedContent)).toBe(true);
    expect(replyTo.text).toBe(REPLY_TO);
  });

  it.each(['/', '/logs', '/logs/'])(
    'accepts a relay URL that ends in %s',
    async path => {
      const {url, inbox} = await startRelay();

      await createMailer(url + path).sendLog(LOG, REPLY_TO);

      expect(inbox.messages).toHaveLength(1);
    },
  );

  it('passes on the text of a refusal', async () => {
    const {url} = await startRelay();

    await expect(
      createMailer(url).sendLog(LOG, 'invalid'),
    ).rejects.toMatchObject({
      code: 'relayRefused',
      relayText: 'The reply-to e-mail address is not valid.',
    });
  });

  it.each([
    [
      'a sign-in page with status 200',
      (_request, response) => response.end('<html>Sign in</html>'),
    ],
    ['a reset connection', request => request.socket.destroy()],
  ])(
    'reports networkUnreachable for %s',
    async (_description, handleRequest) => {
      const port = await listenOnLoopback(createServer(handleRequest));

      await expect(
        createMailer(`http://127.0.0.1:${port}`).sendLog(LOG, REPLY_TO),
      ).rejects.toMatchObject({code: 'networkUnreachable'});
    },
  );

  it('times out after 20 s', async () => {
    jest.useFakeTimers({now: 0});
    jest.spyOn(globalThis, 'fetch').mockReturnValueOnce(new Promise(() => {}));

    await expect(
      runToCompletion(createMailer('http://127.0.0.1').sendLog(LOG, REPLY_TO)),
    ).rejects.toMatchObject({code: 'networkUnreachable'});

    expect(Date.now()).toBe(20_000);
  });

  it('refuses HTTP when only HTTPS is allowed', async () => {
    const {url} = await startRelay();

    await expect(
      createMailer(url, {allowedProtocols: ['https:']}).sendLog(LOG, REPLY_TO),
    ).rejects.toMatchObject({code: 'insecureUrl'});
  });
});
