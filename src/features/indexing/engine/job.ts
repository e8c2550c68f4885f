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
