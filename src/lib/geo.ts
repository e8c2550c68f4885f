import { round } from 'es-toolkit';
import haversine from 'haversine-distance';

export interface Coordinates {
  lat: number;
  lon: number;
}

export function kilometersBetween(from: Coordinates, to: Coordinates): number {
  return haversine(from, to) / 1000;
}

/** Cameras without a fix write (0, 0), and damaged files give anything. */
export function isRealLocation({ lat, lon }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0);
}

/** A point rounded to two decimals, about a kilometer: all that the geocoder is ever sent. */
export function cellOf(point: Coordinates): Coordinates & { key: string } {
  const lat = round(point.lat, 2);
  const lon = round(point.lon, 2);
  return { key: `${lat},${lon}`, lat, lon };
}
