/** What the sync engine needs from a phone or a browser. Tests put a fake device behind the same ports. */

export interface TextStore {
  read(key: string): Promise<string | null>;
  readAll(keyPrefix: string): Promise<[key: string, value: string][]>;
  /** Resolves once the value would survive the app being killed. A kill leaves the old value or the new. */
  write(key: string, value: string): Promise<void>;
  /** A missing key is no error. */
  remove(key: string): Promise<void>;
}

/** Holds the one sign-in. `read` rejects, and does not answer null, when the store cannot be read. */
export interface Keychain {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

/** `pending` empties as uploads are confirmed; `saved` holds the copies that the user chose to keep. */
export type PhotoFolder = 'pending' | 'saved';

/** `shot` is as the camera gave it; `photo` and `thumbnail` are what is uploaded. */
export type PhotoPart = 'shot' | 'photo' | 'thumbnail';

/** Names a file without an absolute path, since iOS moves the app's folder. */
export interface PhotoFile {
  folder: PhotoFolder;
  userId: string;
  sessionId: string;
  photoId: string;
  part: PhotoPart;
}

export type ShotOwner = Pick<PhotoFile, 'userId' | 'sessionId'>;

export interface ListedPhotoFile extends PhotoFile {
  bytes: number;
  modifiedAt: number;
}

/** React Native sends a file that is described by its URI; a browser sends a Blob. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/** Each file appears whole or not at all. Writing to one that exists replaces it, and a kill just then leaves only the source. */
export interface PhotoFiles {
  /** Moves a fresh shot out of the camera's cache. */
  takeIn(cameraUri: string, to: PhotoFile): Promise<void>;
  /** Writes an upright JPEG of at most `longEdge` pixels, never enlarged. */
  compress(from: PhotoFile, to: PhotoFile, longEdge: number): Promise<void>;
  /** In lower-case hex. */
  sha256(file: PhotoFile): Promise<string>;
  move(from: PhotoFile, to: PhotoFile): Promise<void>;
  /** A missing file is no error. */
  remove(file: PhotoFile): Promise<void>;
  list(folder: PhotoFolder, userId: string): Promise<ListedPhotoFile[]>;
  uploadPart(file: PhotoFile): Promise<UploadPart>;
  /** A URI that an image can show, until `release` is called. */
  open(file: PhotoFile): Promise<{ uri: string; release(): void }>;
  freeBytes(): Promise<number | null>;
  /** Empties the caches, first moving any whole shot to the pending folder. Called at launch, before `list`. */
  sweepCaches(): Promise<void>;
}

/** A yes or no that changes over time. */
export interface DeviceSignal {
  get(): boolean;
  subscribe(listener: () => void): () => void;
}

export interface Clock {
  /** The device's own time, which may be wrong and may jump. */
  now(): number;
  /** Calls back after a delay, unless the returned function is called first. */
  after(delayMs: number, callback: () => void): () => void;
  timeZone(): string;
}

export interface Device {
  /** Unsent work: small, and never shared with anything that could crowd it out. */
  work: TextStore;
  /** The server's records, for offline use. Values can be megabytes. */
  cache: TextStore;
  keychain: Keychain;
  files: PhotoFiles;
  /** False only when the device knows that it has no network at all. */
  connected: DeviceSignal;
  foreground: DeviceSignal;
  clock: Clock;
  newId(): string;
}
