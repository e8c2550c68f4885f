import type { Address } from '@/services/geocoder';

/** A part that the geocoder did not give is ''. */
export interface PlaceName {
  city: string;
  region: string;
  country: string;
  countryCode: string;
}

/** Null for an answer that names neither a town nor a country. */
export function placeNameOf(address: Address | null): PlaceName | null {
  if (!address) return null;
  const name = {
    city: firstGiven(address.city, address.subregion, address.district, address.region),
    region: firstGiven(address.region),
    country: firstGiven(address.country),
    countryCode: firstGiven(address.isoCountryCode),
  };
  return name.city || name.country ? name : null;
}

function firstGiven(...names: (string | null)[]): string {
  return names.map((name) => name?.trim()).find(Boolean) ?? '';
}
