import type {ErrorCode} from '@api/errors';

export const errors: Record<ErrorCode, string> = {
  bluetoothOff: 'Bluetooth is off. Switch it on and try again.',
  bluetoothUnsupported: 'This phone has no Bluetooth Low Energy.',
  permissionDenied: 'Duskline is not allowed to use Bluetooth.',
  locationOff: 'Location is off. This phone needs it to find lights.',
  scanFailed: 'The phone could not search for lights. Try again in a moment.',

  connectFailed:
    'The light did not accept the connection. Move closer and retry.',
  connectTimeout:
    'The light did not answer within 10 seconds. Move closer. Another phone may be connected to it.',
  wrongLight: 'A different light answered. Retry to look for the right one.',
  disconnected: 'The connection to the light was lost.',

  commandFailed: 'The message did not reach the light. Move closer and retry.',
  commandTimeout: 'The light did not answer in time. Move closer and retry.',
  commandRefused: 'The light refused the request.',
  commandUnsupported: 'This light does not have that function.',
  invalidReply: 'The light sent an answer that Duskline cannot read.',
  settingsNotAccepted: 'Light did not accept settings',
  clockNotSet: 'The light did not accept the time.',

  transferStalled: 'The transfer stopped moving. Move closer and retry.',
  mtuTooSmall:
    'This connection cannot carry a transfer. Disconnect and connect again, or use another phone.',

  logCrcMismatch: 'The log was damaged on the way. Move closer and retry.',
  logTooLarge: 'The log is larger than 4 MiB, the most that Duskline accepts.',
  relayNotConfigured:
    'Sending to support is not set up in this version. You can share the log instead.',
  relayRefused: 'Support’s mail service refused the log. Try later.',
  sendInterrupted: 'The app was closed while sending. Send the log again.',

  updateServerNotConfigured: 'Firmware updates are not set up in this version.',
  updateServerRefused: 'The update server is not available. Try later.',
  manifestInvalid:
    'The update server’s answer could not be read. On public Wi-Fi, sign in first.',
  imageCorrupt:
    'The firmware file was damaged and has been removed. Download it again.',
  imageCrcMismatch: 'The firmware was damaged on the way to the light.',
  imageWrongModel: 'This firmware is for another model.',
  imageNotNewer: 'The light already has this firmware or a newer one.',
  batteryTooLow: 'Battery too low for update',
  updateInterrupted: 'The app was closed during the update.',
  updateNotConfirmed:
    'The update is not confirmed yet. Connect to the light again to check its version.',
  updateNotApplied: 'The light restarted without the new firmware.',

  networkUnreachable: 'No connection, try later',
  insecureUrl: 'The server address is not secure, so Duskline did not use it.',
  storageReadFailed: 'The file could not be read from this phone.',
  storageWriteFailed:
    'Could not save to this phone. Free some space and retry.',
  shareFailed: 'The file could not be shared.',
  settingsPageUnavailable:
    'Could not open that page. Use the phone’s Settings app.',
  cancelled: 'You cancelled it.',
  unknown: 'Something went wrong. Try again.',
};
