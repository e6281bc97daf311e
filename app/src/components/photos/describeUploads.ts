import { countOf } from '@work-photos/shared/format/quantities';
import type { UploadSummary } from '../../sync/views';
import type { Status } from '../ui/StatusLine';

/** Says whether photos are safe on the server, and if not, why. */
export const describeUploads = (
  { pending, failed, cause }: UploadSummary,
  total: number,
  online: boolean,
): Status => {
  if (pending === 0)
    return {
      icon: 'check-circle',
      tone: 'accent',
      text: `${total === 1 ? '' : 'All '}${countOf(total, 'photo')} uploaded`,
    };
  if (!online)
    return {
      icon: 'cloud-off',
      tone: 'warning',
      text: `${pending} waiting: no connection`,
    };
  if (failed > 0)
    return {
      icon: 'alert-triangle',
      tone: 'danger',
      text: `${failed} failed${cause ? `: ${cause}` : ''}`,
    };
  if (cause)
    return {
      icon: 'clock',
      tone: 'warning',
      text: `${pending} waiting: ${cause}`,
    };
  return {
    icon: 'upload-cloud',
    tone: 'quiet',
    text: `Uploading ${countOf(pending, 'photo')}. Keep the app open`,
  };
};
