import { dotted, outOf } from '@/lib/words';

export interface Progress {
  step: 'photos' | 'albums' | 'locations' | 'names';
  done: number;
  total: number;
}

/** How a step of indexing talks to whoever runs it. */
export interface Job {
  report(progress: Progress): void;
  /** Call after writing something that a screen may show. */
  announceChange(): void;
  /** The photos on Home, which get their location and name first. */
  urgentIds(): string[];
  isStopped(): boolean;
}

const STEP_LABELS: Record<Progress['step'], string> = {
  photos: 'Reading photos',
  albums: 'Reading albums',
  locations: 'Reading locations',
  names: 'Naming places',
};

/** "Reading photos · 1,500 of 24,310" */
export function describeProgress({ step, done, total }: Progress): string {
  return dotted(STEP_LABELS[step], outOf(done, total));
}
