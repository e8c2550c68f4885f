import type { Coordinates } from '@/lib/geo';

export interface LibraryAccess {
  level: 'unasked' | 'denied' | 'limited' | 'full';
  /** False once the system will no longer show its prompt, so that only Settings can help. */
  canAsk: boolean;
}

export function hasAccess({ level }: LibraryAccess): boolean {
  return level === 'full' || level === 'limited';
}

/** What tells a photo from another that took over its id, as happens after a phone transfer. */
export interface Fingerprint {
  filename: string;
  /** Milliseconds since 1970, as the library gives them. Null or 0 without a capture date. */
  creationTime: number | null;
  /** Upright pixels. 0 when the library does not know. */
  width: number;
  height: number;
}

export interface LibraryAsset extends Fingerprint {
  assetId: string;
  modificationTime: number | null;
  isSystemFavorite: boolean;
  isScreenshot: boolean;
}

export interface LibraryAlbum {
  albumId: string;
  title: string;
}

export type SaveResult = { status: 'saved'; assetId: string } | { status: 'denied' };

export interface PhotoLibrary {
  getAccess(): Promise<LibraryAccess>;
  requestAccess(): Promise<LibraryAccess>;
  /** Lets the user change which photos limited access covers. */
  manageSelection(): Promise<void>;
  /** Calls back when the library changes. Subscribe only once there is access. */
  subscribe(onChange: () => void): () => void;

  countAssets(): Promise<number>;
  /** Newest first. Pages can skip or repeat photos when the library changes between calls. */
  listAssets(page: { offset: number; limit: number }): Promise<LibraryAsset[]>;
  /** Null when the system does not list albums, as under limited access on iOS. */
  listAlbums(): Promise<LibraryAlbum[] | null>;
  listAlbumAssetIds(albumId: string): Promise<string[]>;
  /** False while the system blanks the locations of photos. */
  canReadLocations(): Promise<boolean>;
  /** One native call a photo, and on Android one opened file. It may be (0, 0) or nonsense. */
  getLocation(assetId: string): Promise<Coordinates | null>;
  /** Null only when the library says that there is no such photo. Any other failure throws. */
  getFingerprint(assetId: string): Promise<Fingerprint | null>;
  /** What an image view draws. */
  uriOf(assetId: string): string;

  /** Asks the system to move photos to its trash. Some may remain even after 'confirmed'. */
  moveToTrash(assetIds: string[]): Promise<'confirmed' | 'cancelled'>;
  saveImage(fileUri: string): Promise<SaveResult>;
}
