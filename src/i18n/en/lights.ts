export const lights = {
  scan: {
    title: 'Nearby lights',
    searchingTitle: 'Looking for lights',
    searchingMessage: 'Lights within about 10 m show up here.',
    emptyTitle: 'No supported lights in range',
    emptyMessage:
      'Stand within 10 m of the light. It shows up here as soon as it is found.',
    scanAgain: 'Scan again',
    inRange_one: '{{count}} light in range',
    inRange_other: '{{count}} lights in range',
    scanningHint: 'Scanning · pull or tap to sort',
    sortHint: 'Sorts the list by signal',
    known: 'Known',
    nearest: 'Nearest',
    outOfRange: 'Out of range',
    serial: 'Serial {{tail}}',
    connectHint: 'Connects to this light',
    filterTitle: 'Showing only {{name}}',
    clearFilter: 'Show all',
    filteredSearchingTitle: 'Looking for {{name}}',
    filteredEmptyTitle: '{{name}} is not in range',
    filteredEmptyMessage:
      'Stand within 10 m of it. A light stays hidden while another phone is connected to it.',
    connectedTo: 'Connected to {{name}}',
    open: 'Open',
  },
  radio: {
    openSettings: 'Open settings',
    checkAgain: 'Check again',
    bluetoothOff: {
      title: 'Bluetooth is off',
      message:
        'Duskline uses Bluetooth to find your lights. They keep working as they are, and everything you saved is still in the menu.',
    },
    permissionDenied: {
      title: 'Duskline needs your permission',
      message:
        'It cannot find lights without it. In settings, allow Bluetooth or Nearby devices. Older Android phones call it Location.',
    },
    locationOff: {
      title: 'Location is off',
      message:
        'This Android version finds Bluetooth devices only while Location is on. Duskline never reads your position.',
    },
    bluetoothUnsupported: {
      title: 'This phone has no Bluetooth',
      message:
        'Connecting to a light takes a phone with Bluetooth Low Energy. Everything in the menu still works.',
    },
    scanFailed: {
      title: 'The search could not start',
      message:
        'Duskline tries again shortly. If this stays, switch Bluetooth off and on.',
    },
  },
  connection: {
    title: 'Connecting',
    connectingTitle: 'Connecting to {{name}}',
    connectingMessage: 'Stay close to the light. This takes a few seconds.',
    failedTitle: 'Could not connect',
    reconnectingTitle: 'Reconnecting to the light',
    reconnectingMessage:
      'Attempt {{attempt}} of {{attemptCount}}. Your edits are kept.',
    stopTransferTitle: 'Stop the transfer?',
    stopTransferMessage:
      'Disconnecting ends it. The light keeps working, and you can start again later.',
    keepGoing: 'Keep going',
    lost: 'Connection to {{name}} was lost',
  },
  overview: {
    battery: 'Battery',
    ambient: 'Ambient',
    firmware: 'Firmware',
    reading: 'Reading…',
    unreadable: 'Could not read',
    errorChip: 'Error',
    readFailedTitle: 'Some settings could not be read',
    readAgain: 'Read settings again',
    presetCaption: 'Profile · Preset {{presetId}}',
    timedCaption: 'Profile · Time-based',
    motionHold: 'Holds for {{motionHoldSec}} s',
    motionKeptHold: 'Hold time {{motionHoldSec}} s',
    thresholds: 'On {{ambientOnLux}} · Off {{ambientOffLux}} lux',
    lowBatteryTitle: 'Battery is low',
    lowBatteryMessage:
      'Below {{minimum}} the light cannot take a firmware update.',
    clockAheadTitle: 'The light’s clock is {{drift}} ahead',
    clockBehindTitle: 'The light’s clock is {{drift}} behind',
    moreThanADay: 'over a day',
    clockMessage: 'Clock segments and log times depend on it.',
    setClock: 'Set clock',
    clockSet: 'Clock set and verified',
    blink: 'Blink',
    blinking: 'The light blinks for 5 seconds',
    disconnect: 'Disconnect',
  },
  savedLights: {
    title: 'Saved Lights',
    searchPlaceholder: 'Name, site or serial',
    emptyTitle: 'No saved lights yet',
    emptyMessage:
      'Each light that you connect to is kept here, with its name and site.',
    findLights: 'Find nearby lights',
    noSite: 'No site',
    lightCount_one: '{{count}} light',
    lightCount_other: '{{count}} lights',
    renameTitle: 'Rename light',
    nickname: 'Nickname',
    site: 'Site',
    deleteLogs_one: 'Also delete its log',
    deleteLogs_other: 'Also delete its {{count}} logs',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage:
      'This removes it from this phone. The light itself keeps its settings.',
    deleteConnectedMessage:
      'This disconnects it, stops any transfer and removes it from this phone. The light itself keeps its settings.',
  },
} as const;
