import { siteDateAndTime } from '@work-photos/shared/format/siteTime';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePhotoList } from '../../hooks/usePhotoList';
import { useSession } from '../../hooks/useSession';
import { column, space, widths } from '../../theme/metrics';
import { NoPhotos } from '../photos/NoPhotos';
import { PhotoActions } from '../photos/PhotoActions';
import { Darkroom } from '../ui/Darkroom';
import { EmptyState } from '../ui/EmptyState';
import { GlyphButton } from '../ui/GlyphButton';
import { goBack } from '../ui/goBack';
import { HeaderBar } from '../ui/HeaderBar';
import { CaptionEditor } from './CaptionEditor';
import { PendingState } from './PendingState';
import { PhotoPager } from './PhotoPager';

export const ViewerScreen = ({
  sessionId,
  firstPhotoId,
}: {
  sessionId: string;
  firstPhotoId: string;
}) => {
  const session = useSession(sessionId);
  const { photos, complete } = usePhotoList(sessionId);
  const { top } = useSafeAreaInsets();
  // The photo is followed by its id as others come and go; when it is deleted, the next takes its place.
  const [place, setPlace] = useState({ id: firstPhotoId, index: 0 });
  const found = photos.findIndex(({ id }) => id === place.id);
  if (found >= 0 && found !== place.index)
    setPlace({ id: place.id, index: found });
  const index = found >= 0 ? found : Math.min(place.index, photos.length - 1);
  const photo = photos[index];

  const turnTo = (next: number) => {
    const id = photos[next]?.id;
    if (id) setPlace({ id, index: next });
  };

  if (!session || !photo)
    return (
      <Darkroom>
        <View style={[styles.fill, { paddingTop: top }]}>
          <HeaderBar title="Photo" />
          {complete ? (
            <EmptyState
              icon="image"
              title="This photo was deleted"
              detail="Go back to see the session."
            />
          ) : (
            <NoPhotos complete={false} />
          )}
        </View>
      </Darkroom>
    );

  return (
    <Darkroom>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { paddingTop: top }]}
      >
        <HeaderBar
          title={`${index + 1} of ${photos.length}`}
          detail={siteDateAndTime(photo.takenAt, session.timeZone)}
        />
        <View style={styles.fill}>
          <PhotoPager photos={photos} index={index} onTurn={turnTo} />
        </View>
        <View style={[styles.foot, column(widths.reading)]}>
          <GlyphButton
            icon="chevron-left"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => turnTo(index - 1)}
          />
          <View style={styles.words}>
            <PendingState photo={photo} />
            <CaptionEditor key={photo.id} photo={photo} />
          </View>
          <GlyphButton
            icon="chevron-right"
            label="Next photo"
            disabled={index === photos.length - 1}
            onPress={() => turnTo(index + 1)}
          />
        </View>
        <PhotoActions
          session={session}
          chosen={[photo]}
          onDeleted={photos.length === 1 ? goBack : undefined}
        />
      </KeyboardAvoidingView>
    </Darkroom>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingVertical: space.sm,
  },
  words: { flex: 1, gap: space.sm },
});
