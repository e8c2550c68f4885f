import { cellOf, type Coordinates } from '@/lib/geo';
import type { Address, Geocoder } from '@/services/geocoder';

export type NamedPoint = Coordinates & Partial<Address>;

const NO_NAMES: Address = {
  city: null,
  subregion: null,
  district: null,
  region: null,
  country: null,
  isoCountryCode: null,
};

/** Knows the cells of the points that it is given. Everywhere else is open sea. */
export class FakeGeocoder implements Geocoder {
  isOffline = false;
  lookups: Coordinates[] = [];
  answers = { access: async (): Promise<boolean> => true };

  private addresses: Map<string, Address>;

  constructor(points: NamedPoint[] = []) {
    this.addresses = new Map(
      points.map(({ lat, lon, ...names }) => [cellOf({ lat, lon }).key, { ...NO_NAMES, ...names }]),
    );
  }

  requestAccess(): Promise<boolean> {
    return this.answers.access();
  }

  async lookUp(point: Coordinates): Promise<Address | null> {
    this.lookups.push(point);
    if (this.isOffline) throw new Error('The geocoder is offline');
    return this.addresses.get(cellOf(point).key) ?? null;
  }
}
