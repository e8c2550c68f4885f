export const FIRST_RELEASE = `
-- The index: what the library says, and what follows from it.

CREATE TABLE PhotoIndex (
  id INTEGER PRIMARY KEY AUTOINCREMENT,

  -- The photo's standing. Only standing.api.ts decides these, from the tables further down.
  visibility INTEGER NOT NULL DEFAULT 5,
  isMarked INTEGER NOT NULL DEFAULT 0,
  isBestShot INTEGER NOT NULL DEFAULT 1,
  isSorted INTEGER NOT NULL DEFAULT 0,
  isKept INTEGER NOT NULL DEFAULT 0,
  isFavorite INTEGER NOT NULL DEFAULT 0,
  skippedAt INTEGER,

  -- The id of the moment's first shot. Null for a moment of one.
  burstId INTEGER,
  -- The last day on which any shot of the moment was shown or put in a collection.
  surfacedOn TEXT,
  shownCount INTEGER NOT NULL DEFAULT 0,
  lastShownAt INTEGER,

  -- Local to where the photo was taken. An undated photo's day is '', so that it sorts as oldest.
  day TEXT NOT NULL,
  year INTEGER,
  month INTEGER,
  minuteOfDay INTEGER,
  createdAt INTEGER NOT NULL,

  cellId INTEGER,
  lat REAL,
  lon REAL,
  isLocationRead INTEGER NOT NULL DEFAULT 0,

  orientation TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  isScreenshot INTEGER NOT NULL,
  isSystemFavorite INTEGER NOT NULL,
  standsAlone INTEGER NOT NULL,
  isOutOfReach INTEGER NOT NULL DEFAULT 0,
  -- What must still be read before a new photo may appear: 'albums', then 'location'.
  awaits TEXT,
  creationTime INTEGER,
  modificationTime INTEGER,
  indexedAt INTEGER NOT NULL,
  filename TEXT NOT NULL,
  assetId TEXT NOT NULL UNIQUE
);
CREATE INDEX PhotosByDay ON PhotoIndex (day, createdAt);
CREATE INDEX PhotosByInstant ON PhotoIndex (createdAt) WHERE NOT standsAlone;
CREATE INDEX PhotosByBurst ON PhotoIndex (burstId) WHERE burstId IS NOT NULL;
CREATE INDEX PhotosToLocate ON PhotoIndex (id) WHERE NOT isLocationRead;
CREATE INDEX PhotosAwaiting ON PhotoIndex (awaits) WHERE awaits IS NOT NULL;
-- These two answer counts by month, year and place without touching the table.
CREATE INDEX PhotosByMonth ON PhotoIndex (
  month, year, cellId, visibility, isMarked, orientation, isScreenshot, isBestShot, isSorted,
  surfacedOn);
CREATE INDEX PhotosByCell ON PhotoIndex (cellId, month, visibility, isMarked, orientation, year)
  WHERE cellId IS NOT NULL;

CREATE TABLE Album (
  albumId TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  -- A chat or download folder.
  isSecondhand INTEGER NOT NULL
);

CREATE TABLE AlbumPhoto (
  albumId TEXT NOT NULL REFERENCES Album ON DELETE CASCADE,
  photoId INTEGER NOT NULL REFERENCES PhotoIndex ON DELETE CASCADE,
  PRIMARY KEY (albumId, photoId)
) WITHOUT ROWID;
CREATE INDEX AlbumsByPhoto ON AlbumPhoto (photoId);

-- A part that the geocoder did not give is ''.
CREATE TABLE Place (
  id INTEGER PRIMARY KEY,
  city TEXT NOT NULL,
  region TEXT NOT NULL,
  country TEXT NOT NULL,
  countryCode TEXT NOT NULL,
  UNIQUE (city, region, country)
);

CREATE TABLE ReverseGeoCache (
  id INTEGER PRIMARY KEY,
  key TEXT NOT NULL UNIQUE,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  photoCount INTEGER NOT NULL,
  -- The device's language at the time of the answer. Null until there is an answer.
  language TEXT,
  placeId INTEGER REFERENCES Place,
  failures INTEGER NOT NULL DEFAULT 0,
  retryAt INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX CellsByPlace ON ReverseGeoCache (placeId);
CREATE INDEX CellsToName ON ReverseGeoCache (photoCount) WHERE language IS NULL;

CREATE TABLE Trip (
  firstDay TEXT PRIMARY KEY,
  lastDay TEXT NOT NULL,
  -- A JSON object of photo counts by cell id, so that a trip gets its name as places get theirs.
  photosByCell TEXT NOT NULL
);

-- What Home offered, by day. A row is made again when its basis, the hemisphere and how much of
-- the first index was in, no longer holds.

CREATE TABLE DailyCollection (
  date TEXT PRIMARY KEY,
  theme TEXT NOT NULL,
  titleLead TEXT NOT NULL,
  titleAccent TEXT NOT NULL,
  reason TEXT NOT NULL,
  assetIds TEXT NOT NULL,
  heroIds TEXT NOT NULL DEFAULT '[]',
  -- The photos that have led the hero, in order.
  leadIds TEXT NOT NULL DEFAULT '[]',
  basis TEXT NOT NULL
);

CREATE TABLE DailySuggestions (
  date TEXT PRIMARY KEY,
  suggestions TEXT NOT NULL,
  basis TEXT NOT NULL
);

-- What the user decided. No scan writes below this line.

CREATE TABLE Favorite (
  assetId TEXT PRIMARY KEY,
  addedAt INTEGER NOT NULL,
  inWidget INTEGER NOT NULL,
  filename TEXT NOT NULL,
  creationTime INTEGER,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL
);
CREATE INDEX FavoritesInWidget ON Favorite (addedAt) WHERE inWidget;

CREATE TABLE ReviewItem (
  assetId TEXT PRIMARY KEY,
  markedAt INTEGER NOT NULL,
  state TEXT NOT NULL CHECK (state IN ('pending', 'restored', 'deleted')),
  filename TEXT NOT NULL,
  creationTime INTEGER,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL
);
CREATE INDEX ReviewItemsByState ON ReviewItem (state, markedAt);

CREATE TABLE DriftAction (
  id TEXT PRIMARY KEY,
  assetId TEXT NOT NULL,
  action TEXT NOT NULL CHECK (action IN ('keep', 'skip', 'favorite', 'markDelete')),
  at INTEGER NOT NULL,
  day TEXT NOT NULL,
  -- Actions with one number are undone together.
  step INTEGER NOT NULL,
  -- JSON: what Undo has to put back.
  before TEXT NOT NULL,
  filename TEXT NOT NULL,
  creationTime INTEGER
);
CREATE INDEX DriftActionsByPhoto ON DriftAction (assetId);
CREATE INDEX DriftActionsByDay ON DriftAction (day, step);

CREATE TABLE Hidden (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL CHECK (kind IN ('photo', 'days', 'place')),
  label TEXT NOT NULL,
  hiddenAt INTEGER NOT NULL,
  -- JSON lists. A shot is a filename and a time, which hold where ids don't: on a new phone.
  assetIds TEXT NOT NULL,
  shots TEXT NOT NULL,
  firstDay TEXT,
  lastDay TEXT,
  lat REAL,
  lon REAL,
  -- The cosine of lat: how much narrower a degree of longitude is there.
  lonScale REAL
);
CREATE INDEX HiddenByKind ON Hidden (kind);

CREATE TABLE MemoryCard (
  id TEXT PRIMARY KEY,
  assetId TEXT NOT NULL,
  style TEXT NOT NULL CHECK (style IN ('polaroid', 'film', 'minimal', 'postcard')),
  caption TEXT NOT NULL,
  showMeta INTEGER NOT NULL,
  createdAt INTEGER NOT NULL,
  exportedAssetId TEXT
);

-- Values are JSON.
CREATE TABLE Settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
);
`;
