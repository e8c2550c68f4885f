import type { Coordinates } from '@/lib/geo';

export interface Address {
  city: string | null;
  subregion: string | null;
  district: string | null;
  region: string | null;
  country: string | null;
  isoCountryCode: string | null;
}

export interface Geocoder {
  /** Asks for whatever the system wants before a lookup. False when the user refuses. */
  requestAccess(): Promise<boolean>;
  /** Null when the point has no name. Throws when offline, throttled or refused. */
  lookUp(point: Coordinates): Promise<Address | null>;
}
