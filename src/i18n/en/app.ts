export const app = {
  app: {
    name: 'Duskline',
    tagline: 'Solar lights, set up right',
    menu: 'Menu',
    openMenu: 'Open menu',
    connectedLight: 'Connected',
    recentLights: 'Recent',
    crashTitle: 'Something went wrong',
    crashMessage:
      'Your lights keep working, and everything you saved is still on this phone.',
    restart: 'Restart',
    loadFailedTitle: 'Could not open your saved data',
    loadFailedMessage:
      'Nothing was changed or deleted. If the phone is full, free some space first.',
    unsavedTitle: 'Your latest changes are not saved',
    unsavedMessage: 'Free some space on this phone, and keep Duskline open.',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    verifiedTitle: 'Every change is checked',
    verifiedMessage:
      'Duskline reads each setting back from the light before it reports success.',
    offlineTitle: 'Works without signal',
    offlineMessage:
      'Only fetching firmware and sending logs need the internet.',
    privacyTitle: 'No account, no tracking',
    privacyMessage:
      'Your data stays on this phone until you tap Send or Share.',
    modelsTitle: 'Supported lights',
    modelsMessage: 'They work out of the box. Use Duskline to adjust them.',
  },
} as const;
