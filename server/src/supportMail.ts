import type {SendMailOptions} from 'nodemailer';

import type {RelayConfig} from './config';
import type {LogUpload} from './logUpload';

const SETTING_LABELS = new Map([
  ['profileKind', 'Profile kind'],
  ['presetId', 'Preset'],
  ['schedule', 'Schedule'],
  ['motionEnabled', 'Motion sensing'],
  ['motionHoldSec', 'Hold time (s)'],
  ['motionIdlePct', 'Idle brightness (%)'],
  ['ambientOnLux', 'On below (lux)'],
  ['ambientOffLux', 'Off above (lux)'],
  ['readAt', 'Read at'],
]);

function formatValue(value: unknown): string {
  if (Array.isArray(value)) {
    return value.map(item => `\n    - ${formatValue(item)}`).join('');
  }
  if (typeof value === 'object' && value !== null) {
    return formatEntries(value).join(', ');
  }
  return String(value);
}

function formatEntries(record: object): string[] {
  return Object.entries(record)
    .filter(([, value]) => value !== null)
    .map(
      ([name, value]) =>
        `${SETTING_LABELS.get(name) ?? name}: ${formatValue(value)}`,
    );
}

function formatBody(upload: LogUpload): string {
  const settingLines = upload.settings
    ? formatEntries(upload.settings)
    : ['Not available'];
  return [
    `Light: ${upload.lightId}`,
    `Firmware: ${upload.firmwareVersion ?? 'not available'}`,
    `Reply to: ${upload.replyTo}`,
    `Log: ${upload.content.length} bytes, attached`,
    '',
    'Settings when the log was downloaded:',
    ...settingLines.map(line => `  ${line}`),
    '',
    'Note from the installer:',
    upload.note ?? '(none)',
    '',
  ].join('\n');
}

/** The sender and the recipient come from `config`, never from the request. */
export function buildSupportMail(
  config: RelayConfig,
  upload: LogUpload,
): SendMailOptions {
  return {
    from: config.MAIL_FROM,
    to: config.SUPPORT_EMAIL,
    replyTo: upload.replyTo,
    subject: `Duskline log for ${upload.lightId}`,
    text: formatBody(upload),
    attachments: [
      {
        filename: `${upload.lightId}.csv`,
        content: upload.content,
        // Any other encoding lets a mail server rewrite the line endings.
        contentTransferEncoding: 'base64',
      },
    ],
  };
}
