import { Platform } from 'react-native';

const GEOCODER_OWNER = Platform.OS === 'android' ? 'Google' : 'Apple';

/** Stands beside every control that turns place names on. */
export const PLACE_NAMES_DISCLOSURE = `Your phone sends a photo’s coordinates, rounded to about 1\u00a0km, to ${GEOCODER_OWNER}. Photos are never sent.`;
