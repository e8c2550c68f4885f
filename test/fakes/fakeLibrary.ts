import { orderBy, pick } from 'es-toolkit';

import type { Coordinates } from '@/lib/geo';
import { createSignal } from '@/lib/signal';
import type {
  Fingerprint,
  LibraryAccess,
  LibraryAlbum,
  LibraryAsset,
  PhotoLibrary,
  SaveResult,
} from '@/services/photoLibrary';

export interface FakeAsset extends LibraryAsset {
  location?: Coordinates | null;
  /** Album titles, which serve as their ids too. */
  albums?: string[];
  uri?: string;
}

/** A photo library in memory. Assign to `answers` to script the user's side of each prompt. */
export class FakeLibrary implements PhotoLibrary {
  answers = {
    access: async (): Promise<LibraryAccess['level']> => 'full',
    selection: async (): Promise<string[]> => [...this.selected],
    trash: async (_assetIds: string[]): Promise<boolean> => true,
    save: async (_fileUri: string): Promise<boolean> => true,
  };

  private assets: FakeAsset[] = [];
  private selected = new Set<string>();
  private listed: FakeAsset[] = [];
  private listedById = new Map<string, FakeAsset>();
  private albums = new Map<string, string[]>();
  private changed = createSignal();

  constructor(
    assets: FakeAsset[] = [],
    private level: LibraryAccess['level'] = 'full',
  ) {
    this.add(assets);
  }

  /** Adds photos, replacing any with the same id. */
  add(assets: FakeAsset[]): void {
    const ids = new Set(assets.map((asset) => asset.assetId));
    this.store([...this.assets.filter((asset) => !ids.has(asset.assetId)), ...assets]);
  }

  remove(assetIds: string[]): void {
    const ids = new Set(assetIds);
    this.store(this.assets.filter((asset) => !ids.has(asset.assetId)));
  }

  has(assetId: string): boolean {
    return this.assets.some((asset) => asset.assetId === assetId);
  }

  setAccess(level: LibraryAccess['level'], selectedIds: string[] = []): void {
    this.level = level;
    this.selected = new Set(selectedIds);
    this.store(this.assets);
  }

  /** Changes are silent until this is called, like those made while the app is closed. */
  announceChange(): void {
    this.changed.emit();
  }

  async getAccess(): Promise<LibraryAccess> {
    return { level: this.level, canAsk: this.level === 'unasked' };
  }

  async requestAccess(): Promise<LibraryAccess> {
    const level = await this.answers.access();
    this.setAccess(level, level === 'limited' ? await this.answers.selection() : []);
    return this.getAccess();
  }

  async manageSelection(): Promise<void> {
    this.setAccess('limited', await this.answers.selection());
  }

  subscribe(onChange: () => void): () => void {
    return this.changed.subscribe(onChange);
  }

  async countAssets(): Promise<number> {
    return this.listed.length;
  }

  async listAssets({ offset, limit }: { offset: number; limit: number }): Promise<LibraryAsset[]> {
    return this.listed.slice(offset, offset + limit);
  }

  async listAlbums(): Promise<LibraryAlbum[] | null> {
    if (this.level !== 'full') return null;
    return [...this.albums.keys()].map((title) => ({ albumId: title, title }));
  }

  async listAlbumAssetIds(albumId: string): Promise<string[]> {
    return this.albums.get(albumId) ?? [];
  }

  async canReadLocations(): Promise<boolean> {
    return this.level === 'full' || this.level === 'limited';
  }

  async getLocation(assetId: string): Promise<Coordinates | null> {
    return this.listedById.get(assetId)?.location ?? null;
  }

  async getFingerprint(assetId: string): Promise<Fingerprint | null> {
    const asset = this.listedById.get(assetId);
    return asset ? pick(asset, ['filename', 'creationTime', 'width', 'height']) : null;
  }

  uriOf(assetId: string): string {
    return this.listedById.get(assetId)?.uri ?? `photo://${assetId}`;
  }

  async moveToTrash(assetIds: string[]): Promise<'confirmed' | 'cancelled'> {
    if (!(await this.answers.trash(assetIds))) return 'cancelled';
    this.remove(assetIds);
    return 'confirmed';
  }

  async saveImage(fileUri: string): Promise<SaveResult> {
    if (!(await this.answers.save(fileUri))) return { status: 'denied' };
    const savedAt = Date.now();
    const assetId = `saved-${savedAt}-${this.assets.length}`;
    this.add([
      {
        assetId,
        uri: fileUri,
        filename: `${assetId}.jpg`,
        creationTime: savedAt,
        modificationTime: savedAt,
        width: 1080,
        height: 1080,
        isSystemFavorite: false,
        isScreenshot: false,
      },
    ]);
    this.announceChange();
    return { status: 'saved', assetId };
  }

  private store(assets: FakeAsset[]): void {
    this.assets = orderBy(assets, [(asset) => asset.creationTime ?? 0], ['desc']);
    this.listed = this.assets.filter(
      (asset) => this.level === 'full' || this.selected.has(asset.assetId),
    );
    this.listedById = new Map(this.listed.map((asset) => [asset.assetId, asset]));
    this.albums = new Map();
    for (const { assetId, albums = [] } of this.listed) {
      for (const title of albums) {
        if (!this.albums.has(title)) this.albums.set(title, []);
        this.albums.get(title)?.push(assetId);
      }
    }
  }
}
