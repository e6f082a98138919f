import Constants from 'expo-constants';
import {ActivityAction, startActivityAsync} from 'expo-intent-launcher';
import {Linking, Platform} from 'react-native';

import {wrapErrors} from '../errors';
import type {SettingsPage, SystemSettings} from '../types';

function openAndroidPage(page: SettingsPage): Promise<unknown> {
  switch (page) {
    case 'bluetooth':
      return startActivityAsync(ActivityAction.BLUETOOTH_SETTINGS);
    case 'location':
      return startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS);
    case 'app':
      return startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
  }
}

export const systemSettings: SystemSettings = {
  openPage: page =>
    wrapErrors(
      'settingsPageUnavailable',
      `openPage: page=${page}`,
      async () => {
        // iOS has a public link only to the app's own settings page.
        await (Platform.OS === 'android'
          ? openAndroidPage(page)
          : Linking.openSettings());
      },
    ),
};
