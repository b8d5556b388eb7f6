import { PermissionsAndroid } from 'react-native';

/** Resolves to whether the user granted the permission `name`. */
export async function requestAndroidPermission(
  name: 'ACCESS_COARSE_LOCATION' | 'CAMERA' | 'READ_CONTACTS',
): Promise<boolean> {
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS[name],
  );
  return result === PermissionsAndroid.RESULTS.GRANTED;
}
