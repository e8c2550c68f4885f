export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** The device's IANA time zone. */
  timeZone(): string;
  sleep(milliseconds: number): Promise<void>;
}

export interface Locale {
  /** An ISO 3166 code such as "PT". */
  region(): string | null;
  /** The language that the geocoder answers in. */
  language(): string;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateSource {
  subscribe(onChange: (status: AppStatus) => void): () => void;
}

export interface SecureStorage {
  /** Null when nothing is stored. Throws when the store can't be read. */
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
}

export interface Links {
  /** The link that launched the app, if one did. */
  getInitial(): Promise<string | null>;
  subscribe(onLink: (url: string) => void): () => void;
  open(url: string): Promise<void>;
  openSettings(): Promise<void>;
}
