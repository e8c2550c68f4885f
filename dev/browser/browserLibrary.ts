import { assetIdsOf } from '@/features/photos/engine/photo';
import { todayOn } from '@/lib/time';
import { countOf } from '@/lib/words';
import type { LibraryAccess } from '@/services/photoLibrary';
import type { Uses } from '@/services/services';
import { FakeLibrary } from '@test/fakes/fakeLibrary';

import { ask } from './prompts';
import { sampleAssets } from '../samples/sampleLibrary';

type Level = LibraryAccess['level'];

/** What a phone's own library would remember between launches. */
interface Memory {
  level: Level;
  /** Limited access covers every nth photo. */
  stride: number;
  deletedIds: string[];
}

/** The sample photos, behind prompts that can be accepted or refused. */
export function createBrowserLibrary({ clock, appState }: Uses<'clock' | 'appState'>): {
  library: FakeLibrary;
  setAccess(level: Level): void;
} {
  const stored = JSON.parse(localStorage.getItem('library') ?? '{}') as Partial<Memory>;
  const memory: Memory = {
    level: 'unasked',
    stride: 16,
    deletedIds: [],
    ...stored,
  };
  const remember = (change: Partial<Memory>): void =>
    localStorage.setItem('library', JSON.stringify(Object.assign(memory, change)));

  const assets = sampleAssets(todayOn(clock));
  const selectedIds = (): string[] =>
    assetIdsOf(assets).filter((_, index) => index % memory.stride === 0);
  const library = new FakeLibrary(assets);
  function setAccess(level: Level): void {
    remember({ level });
    library.setAccess(level, level === 'limited' ? selectedIds() : []);
  }
  library.remove(memory.deletedIds);
  setAccess(memory.level);
  // The samples that are dated from today follow the clock, so On this day is never empty.
  appState.subscribe(() =>
    library.add(sampleAssets(todayOn(clock)).filter(({ assetId }) => library.has(assetId))),
  );

  library.answers = {
    async access() {
      const answers: Record<string, Level> = {
        'Allow Full Access': 'full',
        'Limit Access': 'limited',
        'Don’t Allow': 'denied',
      };
      remember({ level: await ask('“Tideline” would like to access your photos', answers) });
      return memory.level;
    },
    async selection() {
      remember({
        stride: await ask('Select photos for “Tideline”', {
          'A few': 80,
          'Two dozen': 16,
          Half: 2,
        }),
      });
      return selectedIds();
    },
    async trash(assetIds) {
      const isAllowed = await ask(
        `Allow “Tideline” to delete ${countOf(assetIds.length, 'photo')}?`,
        { Delete: true, 'Don’t Allow': false },
      );
      if (isAllowed) remember({ deletedIds: [...memory.deletedIds, ...assetIds] });
      return isAllowed;
    },
    save: (fileUri) =>
      ask(
        '“Tideline” would like to add to your photos',
        { Allow: true, 'Don’t Allow': false },
        fileUri,
      ),
  };
  return { library, setAccess };
}
