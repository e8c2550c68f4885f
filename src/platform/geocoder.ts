import { pick } from 'es-toolkit';
import { reverseGeocodeAsync } from 'expo-location';
import { PermissionsAndroid, Platform } from 'react-native';

import type { Geocoder } from '@/services/geocoder';

export const geocoder: Geocoder = {
  async requestAccess() {
    if (Platform.OS === 'ios') return true;
    // expo-location's own request would also ask for precise location, which the app has no use for.
    const answer = await PermissionsAndroid.request('android.permission.ACCESS_COARSE_LOCATION');
    return answer === 'granted';
  },

  async lookUp({ lat, lon }) {
    const [address] = await reverseGeocodeAsync({ latitude: lat, longitude: lon });
    if (!address) return null;
    return pick(address, ['city', 'subregion', 'district', 'region', 'country', 'isoCountryCode']);
  },
};
