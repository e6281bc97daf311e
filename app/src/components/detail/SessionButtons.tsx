import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { SessionView } from '../../sync/views';
import { space } from '../../theme/metrics';
import { cameraRoute } from '../camera/cameraRoute';
import { ShareSheet } from '../share/ShareSheet';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';

export const SessionButtons = ({ session }: { session: SessionView }) => {
  const { sessions } = useWorkspace();
  const { attempt } = useToast();
  const [sharing, setSharing] = useState(false);
  const active = session.status === 'active';
  const addPhotos = async () => {
    await sessions.reopen(session.id);
    router.navigate(cameraRoute(session.id));
  };
  return (
    <>
      <BottomBar padded>
        <Button
          look={active ? 'secondary' : 'primary'}
          icon="share"
          label="Share session"
          style={styles.button}
          onPress={() => setSharing(true)}
        />
        <Button
          look={active ? 'primary' : 'secondary'}
          icon="camera"
          label="Add photos"
          style={styles.button}
          onPress={() => attempt(addPhotos())}
        />
      </BottomBar>
      {sharing && (
        <ShareSheet session={session} onClose={() => setSharing(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: space.sm },
});
