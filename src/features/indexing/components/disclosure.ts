import { Platform } from 'react-native';

const GEOCODER_OWNER = Platform.OS === 'android' ? 'Google' : 'Apple';

/** Stands beside every control that turns place names on. */
export const PLACE_NAMES_DISCLOSURE = `To name a place, your phone sends ${GEOCODER_OWNER} coordinates rounded to about 1 km, and never your photos.`;
