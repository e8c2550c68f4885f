import type { WidgetList, WidgetStore } from '@/services/widgetStore';

export class FakeWidgetStore implements WidgetStore {
  /** File URIs by name. */
  images = new Map<string, string>();
  list: WidgetList | null = null;
  writes: ('addImage' | 'removeImage' | 'writeList')[] = [];

  async listImages(): Promise<string[]> {
    return [...this.images.keys()];
  }

  async addImage(name: string, fileUri: string): Promise<void> {
    this.writes.push('addImage');
    this.images.set(name, fileUri);
  }

  async removeImage(name: string): Promise<void> {
    this.writes.push('removeImage');
    this.images.delete(name);
  }

  async writeList(list: WidgetList): Promise<void> {
    this.writes.push('writeList');
    this.list = list;
  }
}
