import type { PhotoSize } from '@work-photos/shared/protocol';
import type {
  EmailAndPassword,
  User,
} from '@work-photos/shared/schemas/account';
import type { NewLink, ShareLink } from '@work-photos/shared/schemas/link';
import type { Coordinates } from '@work-photos/shared/schemas/service';
import type { NoteVersion } from '@work-photos/shared/schemas/session';
import type {
  PhotoListView,
  RefusedEdit,
  SessionFilter,
  SessionView,
  StrandedWork,
  SyncStatus,
  UnsentWork,
} from './views';

/**
 * All that screens may ask of the sync engine. A rejection's message is fit to
 * show, and a call that needs the server rejects with `OfflineError` without it.
 */

/** A changing value. `get` returns the same object until it changes. */
export interface Live<Value> {
  get: () => Value;
  subscribe: (listener: () => void) => () => void;
}

export type AuthState =
  | { status: 'loading' }
  /** The keychain or the local records could not be read: `Engine.start` tries again. */
  | { status: 'unreadable'; message: string }
  /** `expired` when the server ended the sign-in. `serverUrl` is the last one used. */
  | { status: 'signedOut'; expired: boolean; serverUrl: string | null }
  | { status: 'signedIn'; workspace: Workspace };

export interface Engine {
  auth: Live<AuthState>;
  /** Opens the stored sign-in, with or without a connection. Safe to call again. */
  start(): Promise<void>;
  /** Ends all activity, once unsent work is written down. */
  stop(): Promise<void>;
  /** `serverUrl` comes from `serverAddressField`. */
  signIn(serverUrl: string, account: EmailAndPassword): Promise<void>;
  signUp(serverUrl: string, account: EmailAndPassword): Promise<void>;
  requestReset(serverUrl: string, email: string): Promise<'email' | 'operator'>;
  /** Works offline. Unsent work stays, for this user's next sign-in. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
}

export interface SessionDraft {
  address: string;
  /** Null to let the title follow the address. */
  title: string | null;
  fix: (Coordinates & { accuracy: number | null }) | null;
  locationSource: 'gps' | 'manual';
}

export interface SessionActions {
  /** Newest first. */
  ids(filter?: SessionFilter): Live<string[]>;
  /** Null for a session that is unknown or deleted. */
  view(sessionId: string): Live<SessionView | null>;
  activeId: Live<string | null>;
  /** Pulls every few seconds and keeps the photo list current, until the returned function is called. */
  watch(sessionId: string): () => void;
  /** Ends the active session, and gives the new one's id. */
  start(draft: SessionDraft): Promise<string>;
  setTitle(sessionId: string, title: string): Promise<void>;
  setAddress(sessionId: string, address: string): Promise<void>;
  /**
   * Call on every keystroke. `base` is the view's `notesUpdatedAt` when the
   * editor last took its text from the view. The outcome shows in `notesStatus`.
   */
  setNotes(sessionId: string, notes: string, base: string): void;
  end(sessionId: string): Promise<void>;
  /** Makes an ended session the active one. Does nothing to the active one. */
  reopen(sessionId: string): Promise<void>;
  /** What deleting would remove, by the server's current count. */
  previewDelete(
    sessionId: string,
  ): Promise<{ uploaded: number; pending: number }>;
  remove(sessionId: string): Promise<void>;
  noteVersions(sessionId: string): Promise<NoteVersion[]>;
  restoreNoteVersion(sessionId: string, version: NoteVersion): Promise<void>;
  dismissNoteVersion(sessionId: string, versionId: string): Promise<void>;
  /** Null when nothing is near or the server is out of reach. */
  addressAt(place: Coordinates): Promise<string | null>;
  /** The address of the user's last session within 75 m. Works offline. */
  earlierAddressAt(place: Coordinates): string | null;
}

export interface PhotoActions {
  list(sessionId: string): Live<PhotoListView>;
  /** From 0 to 1 while the photo uploads. */
  progress(photoId: string): Live<number>;
  /** Gives signed URLs. Null until the server has been reached; a new function when the signature is renewed. */
  remoteUrl: Live<((photoId: string, size: PhotoSize) => string) | null>;
  /** False when the device has too little space for another shot. */
  hasRoom(): Promise<boolean>;
  /** Resolves as soon as the shot is safe in the pending folder. */
  add(sessionId: string, cameraUri: string): Promise<void>;
  setCaption(
    sessionId: string,
    photoId: string,
    caption: string,
  ): Promise<void>;
  /** Works offline. */
  remove(sessionId: string, photoIds: string[]): Promise<void>;
  /** Tries one photo afresh, or with no id, all of them. */
  retry(photoId?: string): void;
  localCopies(): Promise<{ count: number; bytes: number }>;
  removeLocalCopies(): Promise<void>;
}

export interface LinkActions {
  /** Sends the session's edits first, so that the link shows them. Repeating an `id` gives the same link. */
  create(link: NewLink & { id: string }): Promise<ShareLink>;
  list(): Promise<ShareLink[]>;
  revoke(linkId: string): Promise<void>;
}

export interface RecoveryActions {
  stranded: Live<StrandedWork[]>;
  /** Moves the photos and notes to a new session, and gives its id. */
  moveToNewSession(sessionId: string): Promise<string>;
  discardStranded(sessionId: string): Promise<void>;
  refused: Live<RefusedEdit[]>;
  retryRefused(id: number): Promise<void>;
  discardRefused(id: number): Promise<void>;
}

/** One signed-in user's records on this device. */
export interface Workspace {
  serverUrl: string;
  user: Live<User>;
  status: Live<SyncStatus>;
  unsent: Live<UnsentWork>;
  sessions: SessionActions;
  photos: PhotoActions;
  links: LinkActions;
  recovery: RecoveryActions;
  /** Works offline. */
  setKeepLocalCopy(keep: boolean): Promise<void>;
  /** Sends edits and pulls now, as for pull-to-refresh. Never rejects. */
  refresh(): Promise<void>;
  /** Refreshes, and resolves when no upload can go further for now. For the background task. */
  drain(): Promise<void>;
}
