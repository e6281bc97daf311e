import { useOnline } from '../../hooks/useOnline';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { PhotoView } from '../../sync/views';
import { describeUploads } from '../photos/describeUploads';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';

export const PendingState = ({
  photo: { id, uploadState, cause },
}: {
  photo: PhotoView;
}) => {
  const { photos } = useWorkspace();
  const online = useOnline();
  if (uploadState === 'uploaded') return null;
  const failed = uploadState === 'failed';
  return (
    <Row spread>
      <StatusLine
        {...describeUploads(
          { pending: 1, failed: Number(failed), cause },
          1,
          online,
        )}
      />
      {failed && (
        <Button look="plain" label="Retry" onPress={() => photos.retry(id)} />
      )}
    </Row>
  );
};
