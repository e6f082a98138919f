const {withGradleProperties} = require('expo/config-plugins');

const {version} = require('./package.json');

const APPLICATION_ID = 'app.duskline';
const NIGHT_BLUE = '#151B3D';

/** Android's default of 6 MB cannot hold 2,000 lights with long histories. */
const ASYNC_STORAGE_SIZE_MB = 64;

function withAsyncStorageSize(config) {
  return withGradleProperties(config, gradleConfig => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter(property => property.key !== key),
      {type: 'property', key, value: String(ASYNC_STORAGE_SIZE_MB)},
    ];
    return gradleConfig;
  });
}

function assertHttpsUrl(name, value) {
  if (!value?.startsWith('https://') || !URL.canParse(value)) {
    throw new Error(
      `${name} must be an https:// URL in a production build: value=${value}`,
    );
  }
}

if (process.env.EAS_BUILD_PROFILE === 'production') {
  assertHttpsUrl(
    'EXPO_PUBLIC_MANIFEST_URL',
    process.env.EXPO_PUBLIC_MANIFEST_URL,
  );
  assertHttpsUrl(
    'EXPO_PUBLIC_LOG_RELAY_URL',
    process.env.EXPO_PUBLIC_LOG_RELAY_URL,
  );
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Duskline',
  slug: 'duskline',
  scheme: 'duskline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: NIGHT_BLUE,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: {usesNonExemptEncryption: false},
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NIGHT_BLUE,
    },
    // The project template and expo-file-system add these; the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        // Lets a transfer continue on iOS during a call or with the phone locked.
        modes: ['central'],
        bluetoothAlwaysPermission:
          'Duskline uses Bluetooth to find your solar lights, change their settings and update them.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 280,
        backgroundColor: NIGHT_BLUE,
      },
    ],
    'expo-font',
    withAsyncStorageSize,
  ],
};
