import type { Session } from '@work-photos/shared/schemas/session';
import type { PhotoFile } from '../device/ports';

/** What screens read: the server's records with this device's unsent work laid over them. */

export type SessionView = Pick<
  Session,
  | 'id'
  | 'title'
  | 'titleTyped'
  | 'address'
  | 'lat'
  | 'lng'
  | 'accuracy'
  | 'locationSource'
  | 'timeZone'
  | 'startedAt'
  | 'activatedAt'
  | 'endedAt'
  | 'status'
  | 'notes'
  | 'notesUpdatedAt'
  | 'noteVersionCount'
  | 'lastPhotoAt'
> & {
  /** Uploaded and pending together. */
  photoCount: number;
  cover: PhotoSource | null;
  uploads: UploadSummary;
  notesStatus: SaveStatus;
};

/** `saving` lasts until the text is on the device's disk; `unsaved` means that the write failed. */
export type SaveStatus = 'saving' | 'unsaved' | 'saved' | 'syncing' | 'synced';

export interface UploadSummary {
  /** Not yet confirmed by the server, failed ones included. */
  pending: number;
  failed: number;
  /** Why the latest attempt among them went wrong, fit to show. */
  cause: string | null;
}

/** Where to find a picture: in files on the device if there are any, else on the server by `photoId`. */
export interface PhotoSource {
  photoId: string;
  local: { thumbnail: PhotoFile; full: PhotoFile } | null;
}

export interface PhotoView {
  id: string;
  sessionId: string;
  takenAt: string;
  caption: string;
  source: PhotoSource;
  uploadState: 'queued' | 'uploading' | 'uploaded' | 'failed';
  /** Why the last attempt went wrong, fit to show. */
  cause: string | null;
}

export interface PhotoListView {
  /** In the order taken. An unchanged photo keeps its object. */
  photos: PhotoView[];
  /** False while the server has photos in this session that the device has not listed yet. */
  complete: boolean;
}

export interface SessionFilter {
  query: string;
  /** Inclusive site-local dates, such as 2027-01-06. */
  from: string | null;
  to: string | null;
}

export interface SyncStatus {
  /** Whether the server is believed to be in reach. */
  online: boolean;
  /** False until this device has pulled the account's sessions once. */
  loaded: boolean;
  /** Why the last pull failed although the server was in reach. */
  pullError: string | null;
}

export interface UnsentWork extends UploadSummary {
  /** True while photos are being prepared or sent: the time to keep the screen awake. */
  uploading: boolean;
  edits: number;
}

/** Unsent work for a session that another device deleted. */
export interface StrandedWork {
  sessionId: string;
  title: string;
  photoCount: number;
  notes: string | null;
}

export interface RefusedEdit {
  id: number;
  /** Such as "Notes for 12 Elm Street". */
  subject: string;
  reason: string;
  /** What the user typed, to copy. */
  text: string | null;
}
