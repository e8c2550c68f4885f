import type { PhotoLibrary } from '@/services/photoLibrary';

/** The part of the photo library in which iOS and Android differ. */
export interface SystemLibrary extends Pick<
  PhotoLibrary,
  'listAlbums' | 'canReadLocations' | 'moveToTrash'
> {
  /** Reads through the whole library, and answers with a test for any one photo. */
  findScreenshots(): Promise<ScreenshotTest>;
  isInTrash(assetId: string): Promise<boolean>;
  requestSaveAccess(): Promise<boolean>;
}

export type ScreenshotTest = (photo: { assetId: string; filename: string }) => boolean;
