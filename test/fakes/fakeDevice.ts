import { createSignal } from '@/lib/signal';
import type {
  AppStateSource,
  AppStatus,
  Clock,
  Links,
  Locale,
  SecureStorage,
} from '@/services/device';

/** Stands still until it is moved. Sleeping takes no time. */
export class FakeClock implements Clock {
  private time: number;

  constructor(
    isoTime = '2027-01-07T10:00:00Z',
    public zone = 'UTC',
  ) {
    this.time = Date.parse(isoTime);
  }

  set(isoTime: string): void {
    this.time = Date.parse(isoTime);
  }

  advance(milliseconds: number): void {
    this.time += milliseconds;
  }

  now(): number {
    return this.time;
  }

  timeZone(): string {
    return this.zone;
  }

  async sleep(_milliseconds: number): Promise<void> {}
}

export class FakeLocale implements Locale {
  constructor(
    public regionCode: string | null = 'PT',
    public languageCode = 'en',
  ) {}

  region(): string | null {
    return this.regionCode;
  }

  language(): string {
    return this.languageCode;
  }
}

export class FakeAppState implements AppStateSource {
  private status = createSignal<AppStatus>();
  subscribe = this.status.subscribe;
  set = this.status.emit;

  leaveAndReturn(): void {
    this.set('background');
    this.set('active');
  }
}

export class FakeSecureStorage implements SecureStorage {
  isLocked = false;
  values = new Map<string, string>();

  async read(key: string): Promise<string | null> {
    if (this.isLocked) throw new Error('The secure store is locked');
    return this.values.get(key) ?? null;
  }

  async write(key: string, value: string): Promise<void> {
    if (this.isLocked) throw new Error('The secure store is locked');
    this.values.set(key, value);
  }
}

export class FakeLinks implements Links {
  initial: string | null = null;
  opened: string[] = [];

  private incoming = createSignal<string>();
  subscribe = this.incoming.subscribe;
  receive = this.incoming.emit;

  async getInitial(): Promise<string | null> {
    return this.initial;
  }

  async open(url: string): Promise<void> {
    this.opened.push(url);
  }

  openSettings(): Promise<void> {
    return this.open('app-settings:');
  }
}
