import { router, useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cameraAccess, type CameraAccess } from '../../device/cameraPermission';
import { CameraPreview, type CameraHandle } from '../../device/CameraPreview';
import { useLive } from '../../hooks/useLive';
import { useOnline } from '../../hooks/useOnline';
import { useOnOpen } from '../../hooks/useOnOpen';
import { usePhotoList } from '../../hooks/usePhotoList';
import { useSession } from '../../hooks/useSession';
import { useShutter } from '../../hooks/useShutter';
import { useWorkspace } from '../../hooks/useWorkspace';
import { column, space, widths } from '../../theme/metrics';
import { darkroom } from '../../theme/palettes';
import { describeUploads } from '../photos/describeUploads';
import { Button } from '../ui/Button';
import { Darkroom } from '../ui/Darkroom';
import { HeaderBar } from '../ui/HeaderBar';
import { CameraFrame } from './CameraFrame';
import { CameraNotices } from './CameraNotices';
import { CameraRefused } from './CameraRefused';
import { FlashButton, type Flash } from './FlashButton';
import { ShotStrip } from './ShotStrip';
import { ShutterRow } from './ShutterRow';

/** Shoots into the session that it was opened for, whichever becomes active meanwhile. */
export const CameraScreen = ({ sessionId }: { sessionId: string }) => {
  const userId = useLive(useWorkspace().user).id;
  const session = useSession(sessionId);
  const { photos } = usePhotoList(sessionId);
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraHandle>(null);
  const { shoot, shooting, problem } = useShutter(
    { sessionId, photoCount: session?.photoCount ?? 0 },
    camera,
  );
  const [access, setAccess] = useState<CameraAccess | null>(null);
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [flash, setFlash] = useState<Flash>('off');
  const [ready, setReady] = useState(false);
  const [cameraProblem, setCameraProblem] = useState<string | null>(null);

  const checkAccess = (ask: boolean) =>
    void cameraAccess({ ask }).then(setAccess, () => setAccess('denied'));
  useOnOpen(checkAccess);

  const running =
    (useIsFocused() || shooting) &&
    access === 'granted' &&
    cameraProblem === null;
  if (ready && !running) setReady(false);
  const done = () => router.dismissTo(`/session/${sessionId}`);

  return (
    <Darkroom>
      {running && (
        <CameraFrame shooting={shooting}>
          <CameraPreview
            ref={camera}
            owner={{ userId, sessionId }}
            facing={facing}
            flash={flash}
            onReady={() => setReady(true)}
            onError={setCameraProblem}
          />
        </CameraFrame>
      )}
      <View
        style={[
          styles.overlay,
          column(widths.reading),
          { paddingTop: insets.top },
        ]}
      >
        <HeaderBar
          title={session?.title ?? 'Camera'}
          detail={
            session?.photoCount
              ? describeUploads(session.uploads, session.photoCount, online)
                  .text
              : undefined
          }
        >
          {Platform.OS !== 'web' && (
            <FlashButton flash={flash} onChange={setFlash} />
          )}
        </HeaderBar>
        <CameraNotices
          sessionGone={!session}
          shotProblem={problem}
          cameraProblem={cameraProblem}
          onRestart={() => setCameraProblem(null)}
        />
        {(access === 'denied' || access === 'insecure') && (
          <CameraRefused access={access} onAskAgain={() => checkAccess(true)} />
        )}
      </View>
      <View style={[styles.controls, { paddingBottom: insets.bottom }]}>
        <View style={column(widths.reading)}>
          {access === 'granted' ? (
            <>
              <ShotStrip
                photos={photos}
                pending={session?.uploads.pending ?? 0}
              />
              <ShutterRow
                ready={ready && session !== null}
                facing={facing}
                onShoot={shoot}
                onFlip={
                  shooting
                    ? undefined
                    : () => setFacing(facing === 'back' ? 'front' : 'back')
                }
                onDone={done}
              />
            </>
          ) : (
            <Button
              look="plain"
              label="Done"
              onPress={done}
              style={{ margin: space.md }}
            />
          )}
        </View>
      </View>
    </Darkroom>
  );
};

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  controls: { paddingTop: space.sm, backgroundColor: darkroom.scrim },
});
