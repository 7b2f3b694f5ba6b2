import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { positionFrom } from './position';

const OUTCOME_ON_IOS = { granted: 'granted', disabled: 'off' };

async function askPermission() {
  if (Platform.OS === 'ios') {
    return OUTCOME_ON_IOS[await Geolocation.requestAuthorization('whenInUse')] ?? 'denied';
  }
  // Android 12 wants both asked for together, and the user may grant only the coarse one.
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(answers).includes(PermissionsAndroid.RESULTS.GRANTED) ? 'granted' : 'denied';
}

/** Resolves to `{ pin: { lat, lng } }`, or to `{ failure }`, which is denied, off or timeout. */
export async function findPosition() {
  const permission = await askPermission();
  return permission === 'granted' ? positionFrom(Geolocation) : { failure: permission };
}
