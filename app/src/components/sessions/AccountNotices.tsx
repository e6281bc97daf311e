import { View } from 'react-native';
import { useLive } from '../../hooks/useLive';
import { useWorkspace } from '../../hooks/useWorkspace';
import { space } from '../../theme/metrics';
import { describeUploads } from '../photos/describeUploads';
import { RecoveryNotices } from '../recovery/RecoveryNotices';
import { StrandedNotice } from '../recovery/StrandedNotice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** What needs the user, in whichever session. */
export const AccountNotices = () => {
  const { status, unsent, photos, recovery, refresh } = useWorkspace();
  const { online, loaded, pullError } = useLive(status);
  const uploads = useLive(unsent);
  return (
    <View
      style={{
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
      }}
    >
      {useLive(recovery.stranded).map((work) => (
        <StrandedNotice key={work.sessionId} work={work} />
      ))}
      <RecoveryNotices />
      {online && uploads.failed > 0 && (
        <Notice
          {...describeUploads(uploads, uploads.pending, online)}
          detail="The photos are safe on this device."
        >
          <Button
            look="plain"
            label="Retry all"
            onPress={() => photos.retry()}
          />
        </Notice>
      )}
      {online && loaded && pullError !== null && (
        <Notice
          icon="alert-circle"
          text="This list may be out of date"
          detail={pullError}
        >
          <Button
            look="plain"
            label="Try again"
            onPress={() => void refresh()}
          />
        </Notice>
      )}
    </View>
  );
};
