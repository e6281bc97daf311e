import { useOnline } from '../../hooks/useOnline';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { SessionView } from '../../sync/views';
import { space, TOUCH_TARGET } from '../../theme/metrics';
import { describeUploads } from '../photos/describeUploads';
import { Button } from '../ui/Button';
import { Row } from '../ui/Row';
import { StatusLine } from '../ui/StatusLine';

interface UploadsRowProps {
  session: SessionView;
  /** Undefined while photos are being selected. */
  onSelect?: () => void;
}

export const UploadsRow = ({
  session: { uploads, photoCount },
  onSelect,
}: UploadsRowProps) => {
  const { photos } = useWorkspace();
  const online = useOnline();
  if (photoCount === 0) return null;
  const stuck = online && (uploads.failed > 0 || uploads.cause !== null);
  return (
    <Row
      spread
      wrap={stuck}
      style={{
        minHeight: TOUCH_TARGET,
        paddingLeft: space.md,
        paddingRight: space.sm,
      }}
    >
      <StatusLine {...describeUploads(uploads, photoCount, online)} />
      <Row>
        {stuck && (
          <Button
            look="plain"
            label={uploads.pending === 1 ? 'Retry' : 'Retry all'}
            onPress={() => photos.retry()}
          />
        )}
        {onSelect && <Button look="plain" label="Select" onPress={onSelect} />}
      </Row>
    </Row>
  );
};
