import { afterEach, expect, jest, test } from '@jest/globals';
import { PermissionsAndroid, Platform } from 'react-native';

import { geocoder } from './geocoder';

const POINT = { lat: 38.71, lon: -9.14 };
const LISBON = {
  city: 'Lisbon',
  subregion: null,
  district: 'Baixa',
  region: 'Lisboa',
  country: 'Portugal',
  isoCountryCode: 'PT',
};

const mockReverseGeocode = jest.fn<(point: object) => Promise<object[]>>();

jest.mock('expo-location', () => ({
  reverseGeocodeAsync: (point: object) => mockReverseGeocode(point),
}));

afterEach(() => {
  jest.restoreAllMocks();
});

test('an address is given without its street', async () => {
  mockReverseGeocode.mockResolvedValueOnce([{ ...LISBON, street: 'Rua Augusta' }]);
  expect(await geocoder.lookUp(POINT)).toEqual(LISBON);
});

test('the system is sent the point and nothing else', async () => {
  mockReverseGeocode.mockResolvedValueOnce([LISBON]);
  await geocoder.lookUp(POINT);
  expect(mockReverseGeocode).toHaveBeenLastCalledWith({ latitude: 38.71, longitude: -9.14 });
});

test('a point at sea has no address', async () => {
  mockReverseGeocode.mockResolvedValueOnce([]);
  expect(await geocoder.lookUp(POINT)).toBeNull();
});

test('being offline is not taken for a place without a name', async () => {
  mockReverseGeocode.mockRejectedValueOnce(new Error('Network error'));
  await expect(geocoder.lookUp(POINT)).rejects.toThrow('Network error');
});

test('iOS needs no permission', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(await geocoder.requestAccess()).toBe(true);
});

test('Android is asked for coarse location only', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  expect(await geocoder.requestAccess()).toBe(true);
  expect(request.mock.calls).toEqual([['android.permission.ACCESS_COARSE_LOCATION']]);
});

test('a refusal on Android is reported', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
  expect(await geocoder.requestAccess()).toBe(false);
});
