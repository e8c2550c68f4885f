interface WidgetEntry {
  /** The name of a file in the store. */
  image: string;
  /** Either line may be empty. */
  place: string;
  date: string;
  /** Opened when the widget is tapped. */
  link: string;
}

/**
 * All that the native widgets know. They show entry number
 * `floor(local seconds since 1970 / secondsPerPhoto) % entries.length`.
 */
export interface WidgetList {
  secondsPerPhoto: number;
  entries: WidgetEntry[];
}

/** The storage that the app shares with its Home Screen widgets. */
export interface WidgetStore {
  listImages(): Promise<string[]>;
  /** Moves a temporary file into the store. */
  addImage(name: string, fileUri: string): Promise<void>;
  removeImage(name: string): Promise<void>;
  /** Replaces the list and redraws the widgets. */
  writeList(list: WidgetList): Promise<void>;
}
