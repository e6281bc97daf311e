import { hasFailed, type PendingPhoto } from '../records/PendingPhotos';
import type { UploadSummary } from '../views';

export const summarizeUploads = (photos: PendingPhoto[]): UploadSummary => ({
  pending: photos.length,
  failed: photos.filter(hasFailed).length,
  cause: photos.find((photo) => photo.cause !== null)?.cause ?? null,
});
