import {buildRelayEnvironment} from '../../dev/servers/smtpInbox';
import {parseConfig} from './config';

const environment = buildRelayEnvironment(2525);

describe('parseConfig', () => {
  it.each(['SMTP_URL', 'MAIL_FROM', 'SUPPORT_EMAIL'])(
    'names the missing variable %s',
    name => {
      expect(() => parseConfig({...environment, [name]: ' '})).toThrow(
        `${name} is missing`,
      );
    },
  );

  it('omits the value of an invalid SMTP_URL', () => {
    expect(() =>
      parseConfig({...environment, SMTP_URL: 'http://user:secret@localhost'}),
    ).toThrow(
      new Error('SMTP_URL is invalid: it must be an smtp:// or smtps:// URL'),
    );
  });

  it('listens on loopback and trusts no proxy by default', () => {
    expect(parseConfig(environment)).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 8080,
      TRUST_PROXY: false,
    });
  });

  it('reads TRUST_PROXY=false as a boolean', () => {
    expect(
      parseConfig({...environment, TRUST_PROXY: 'False'}).TRUST_PROXY,
    ).toBe(false);
  });
});
