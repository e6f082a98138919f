export const report = {
  report: {
    title: 'Log report',
    sendAgain: 'Sent · send again',
    open: 'View report',
    period: '{{from}} to {{to}}',
    loadingTitle: 'Reading the log',
    loadingMessage: 'A long log takes a moment.',
    unreadableTitle: 'This log cannot be shown',
    unknownFormat:
      'Duskline does not know its format. Support may, so you can still send it.',
    healthyTitle: 'No problem found',
    healthyMessage: 'The battery lasted through all {{nightCount}} nights.',
    qualityTitle: 'Parts of the log are irregular',
    damagedRows_one: '{{count}} damaged row was left out.',
    damagedRows_other: '{{count}} damaged rows were left out.',
    clockJumps_one: 'The light’s clock jumps once.',
    clockJumps_other: 'The light’s clock jumps {{count}} times.',
    ranOut: 'Battery ran out on {{nightCount}} of {{totalCount}} nights',
    openProfile: 'Open Profile',
    openThresholds: 'Open Thresholds',
    openFirmware: 'Open Firmware',
    connectToFix: 'Connect to this light',
    lastDays: '{{dayCount}} days',
    allDays: 'All',
    battery: 'Battery',
    lowest: 'Lowest {{voltage}}',
    cutoff: 'Cut-off',
    energy: 'Energy a day',
    charged: 'Charged',
    used: 'Used',
    litHours: 'Hours lit a night',
    lit: 'Lit',
    average: 'Average',
    chartHint: 'Touch a chart to read a value.',
    litStat: 'Lit a night',
    motionStat: 'Motion a night',
    coldestStat: 'Coldest',
  },
  findings: {
    chargeDropped: {
      title: 'The battery is draining',
      evidence:
        'Daily charge fell from {{beforeWh}} to {{afterWh}} Wh around {{date}}.',
      evidence_depleted:
        'Usually around {{time}}. Daily charge fell from {{beforeWh}} to {{afterWh}} Wh around {{date}}.',
      advice: 'The panel is likely covered: check it for shade, snow or dirt.',
    },
    batteryCapacityLoss: {
      evidence:
        'Usually around {{time}}, although it was full that day. It gave about {{usableWh}} Wh.',
      advice: 'The battery is likely worn: replace it.',
    },
    highConsumption: {
      evidence:
        'Usually around {{time}}. A steady {{dailyChargeWh}} Wh a day does not fill it.',
      advice:
        'The lamp likely uses more than the panel gives: choose a lower profile.',
    },
    unexplainedDepletion: {
      evidence: 'Usually around {{time}}. The log shows no clear cause.',
      advice: 'Check the panel and its cable, and send the log to support.',
    },
    lowTemperatureLockout: {
      title: 'No charging in the frost',
      evidence:
        'There was no charge in daylight on {{dayCount}} of {{totalCount}} days, at down to {{temperature}}.',
      advice:
        'The battery is likely protecting itself. It recovers with the weather.',
    },
    earlyShutoff: {
      title: 'Off in the dark on {{nightCount}} of {{totalCount}} nights',
      evidence:
        'Usually from {{time}}, for {{duration}}, with a healthy battery.',
      advice:
        'The profile, or an idle level of 0%, likely switches it off. Check the profile if that is not intended.',
    },
    strayLight: {
      title: 'Switched off by light on {{nightCount}} of {{totalCount}} nights',
      evidence:
        'Usually around {{time}}, when the sensor read up to {{maxLux}} lux.',
      advice:
        'Another lamp likely shines on it: raise the Off level or shield the sensor.',
    },
    litInDaylight: {
      title: 'The lamp stays on in daylight',
      evidence:
        'It was lit in bright light on {{dayCount}} of {{totalCount}} days.',
      advice: 'The controller is likely faulty: send the log to support.',
    },
    frequentRestarts: {
      title: 'The light keeps restarting',
      evidence: 'It restarted {{restartCount}} times in {{totalCount}} days.',
      advice:
        'A loose contact or a firmware fault is likely: check the wiring, update the firmware and send the log.',
    },
    logTooShort: {
      title: 'Too little data to judge',
      evidence:
        'The log has {{nightCount}} of the {{minNightCount}} whole nights that it takes.',
      advice: 'Download it again in a few days, or send it to support now.',
    },
  },
} as const;
