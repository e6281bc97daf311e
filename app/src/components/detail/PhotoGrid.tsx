import { FlashList } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { PhotoListView, PhotoView } from '../../sync/views';
import { NoPhotos } from '../photos/NoPhotos';
import { openPhoto } from '../photos/openPhoto';
import { PhotoTile } from '../photos/PhotoTile';

interface PhotoGridProps {
  list: PhotoListView;
  width: number;
  header: ReactElement;
  selection: ReadonlySet<string> | null;
  onToggle: (photo: PhotoView) => void;
}

const TILE_WIDTH = 170;
const stayPut = { disabled: true };

// The header holds the notes, which must stay above the keyboard.
const GridScroller = (
  props: ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> },
) => <KeyboardAwareScrollView bottomOffset={48} {...props} />;

export const PhotoGrid = ({
  list: { photos, complete },
  width,
  header,
  selection,
  onToggle,
}: PhotoGridProps) => (
  <FlashList
    data={photos}
    extraData={selection}
    numColumns={Math.max(3, Math.round(width / TILE_WIDTH))}
    keyExtractor={({ id }) => id}
    renderItem={({ item, index }) => (
      <PhotoTile
        photo={item}
        position={index + 1}
        selected={selection?.has(item.id)}
        onPress={selection ? onToggle : openPhoto}
        onLongPress={onToggle}
      />
    )}
    renderScrollComponent={GridScroller}
    maintainVisibleContentPosition={stayPut}
    keyboardShouldPersistTaps="handled"
    ListHeaderComponent={header}
    ListFooterComponent={
      photos.length === 0 || !complete ? <NoPhotos complete={complete} /> : null
    }
    {...usePullToRefresh()}
  />
);
