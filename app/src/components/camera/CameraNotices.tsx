import { refusals } from '@work-photos/shared/errors';
import { messages } from '@work-photos/shared/messages';
import { View } from 'react-native';
import { space } from '../../theme/metrics';
import { UnsavedShotsNotice } from '../recovery/UnsavedShotsNotice';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface CameraNoticesProps {
  sessionGone: boolean;
  shotProblem: string | null;
  cameraProblem: string | null;
  onRestart: () => void;
}

const remedies: Record<string, string | undefined> = {
  [messages.storageFull]:
    'Free some space on this device, or let the waiting photos upload.',
  [refusals.session_full.message]: 'Start a new session to take more.',
};

export const CameraNotices = ({
  sessionGone,
  shotProblem,
  cameraProblem,
  onRestart,
}: CameraNoticesProps) => (
  <View style={{ gap: space.sm, padding: space.sm }}>
    {sessionGone && (
      <Notice
        icon="life-buoy"
        text="This session was deleted"
        detail="Photos that had not uploaded are kept. Tap Done to move them."
      />
    )}
    {cameraProblem !== null && (
      <Notice
        icon="camera-off"
        tone="danger"
        text="The camera did not start"
        detail={cameraProblem}
      >
        <Button look="plain" label="Try again" onPress={onRestart} />
      </Notice>
    )}
    {shotProblem !== null && (
      <Notice
        icon="alert-triangle"
        tone="danger"
        text={shotProblem}
        detail={remedies[shotProblem]}
      />
    )}
    <UnsavedShotsNotice />
  </View>
);
