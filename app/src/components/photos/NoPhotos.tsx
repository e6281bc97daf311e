import { useOnline } from '../../hooks/useOnline';
import { EmptyState } from '../ui/EmptyState';
import { LoadingState } from '../ui/LoadingState';

/** Stands under the grid when it is empty, or when the server has photos that it does not show yet. */
export const NoPhotos = ({ complete }: { complete: boolean }) => {
  const online = useOnline();
  if (complete)
    return (
      <EmptyState
        icon="camera"
        title="No photos yet"
        detail="Tap Add photos to open the camera."
      />
    );
  return online ? (
    <LoadingState />
  ) : (
    <EmptyState
      icon="cloud-off"
      title="Safe on your server"
      detail="Uploaded photos show when there is a connection."
    />
  );
};
