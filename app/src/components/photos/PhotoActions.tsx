import { countOf } from '@work-photos/shared/format/quantities';
import { useState } from 'react';
import { useSaveToDevice } from '../../hooks/useSaveToDevice';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { PhotoView, SessionView } from '../../sync/views';
import { ShareSheet } from '../share/ShareSheet';
import { BarButton } from '../ui/BarButton';
import { BottomBar } from '../ui/BottomBar';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface PhotoActionsProps {
  session: SessionView;
  chosen: PhotoView[];
  onDeleted?: () => void;
}

/** Share, save and delete, for a selection or for the photo in the viewer. */
export const PhotoActions = ({
  session,
  chosen,
  onDeleted,
}: PhotoActionsProps) => {
  const { photos } = useWorkspace();
  const { save, saving } = useSaveToDevice(session.timeZone);
  // Both are fixed when their sheet opens, so that a sync cannot change what is shared or deleted.
  const [sharing, setSharing] = useState<Set<string> | null>(null);
  const [doomed, setDoomed] = useState<PhotoView[] | null>(null);
  const none = chosen.length === 0;

  const remove = async (ids: string[]) => {
    await photos.remove(session.id, ids);
    onDeleted?.();
  };

  return (
    <>
      <BottomBar>
        <BarButton
          icon="share"
          label="Share"
          disabled={none}
          onPress={() => setSharing(new Set(chosen.map(({ id }) => id)))}
        />
        <BarButton
          icon="download"
          label="Save to device"
          disabled={none || saving}
          onPress={() => save(chosen)}
        />
        <BarButton
          icon="trash-2"
          label="Delete"
          tone="danger"
          disabled={none}
          onPress={() => setDoomed(chosen)}
        />
      </BottomBar>
      {sharing && (
        <ShareSheet
          session={session}
          chosen={chosen.filter(({ id }) => sharing.has(id))}
          onClose={() => setSharing(null)}
        />
      )}
      {doomed && (
        <ConfirmSheet
          title={`Delete ${countOf(doomed.length, 'photo')}?`}
          consequence={`${doomed.length === 1 ? 'It goes' : 'They go'} from this session, from your server and from any link. This cannot be undone.`}
          action={`Delete ${countOf(doomed.length, 'photo')}`}
          onConfirm={() => remove(doomed.map(({ id }) => id))}
          onClose={() => setDoomed(null)}
        />
      )}
    </>
  );
};
