import {type Permission, PermissionsAndroid, Platform} from 'react-native';

const FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS = 31;

/** Empty on iOS, which prompts by itself and reports a denial as adapter state. */
function listRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') {
    return [];
  }
  return Platform.Version >= FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS
    ? [
        'android.permission.BLUETOOTH_SCAN',
        'android.permission.BLUETOOTH_CONNECT',
      ]
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

export async function hasAndroidPermissions(): Promise<boolean> {
  const results = await Promise.all(
    listRequiredPermissions().map(permission =>
      PermissionsAndroid.check(permission),
    ),
  );
  return results.every(Boolean);
}

export async function requestAndroidPermissions(): Promise<boolean> {
  if (await hasAndroidPermissions()) {
    return true;
  }
  await PermissionsAndroid.requestMultiple(listRequiredPermissions());
  return hasAndroidPermissions();
}
