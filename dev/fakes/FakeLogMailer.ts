import {AppError, RelayRefusalError} from '@api/errors';
import type {LogMailer} from '@api/types';
import type {LogFile} from '@domain/logFile';

const SEND_DURATION_MS = 300;
const TIMEOUT_MS = 20_000;

export class FakeLogMailer implements LogMailer {
  outcome: 'succeed' | 'offline' | 'refuse' | 'timeout' = 'succeed';
  readonly sentMails: {log: LogFile; replyTo: string}[] = [];

  async sendLog(log: LogFile, replyTo: string): Promise<void> {
    const {outcome} = this;
    await new Promise(resolve =>
      setTimeout(
        resolve,
        outcome === 'timeout' ? TIMEOUT_MS : SEND_DURATION_MS,
      ),
    );
    if (outcome === 'refuse') {
      throw new RelayRefusalError(429, 'Too many logs at once.');
    }
    if (outcome !== 'succeed') {
      throw new AppError(
        'networkUnreachable',
        `Send failed: outcome=${outcome}`,
      );
    }
    this.sentMails.push({log, replyTo});
  }
}
