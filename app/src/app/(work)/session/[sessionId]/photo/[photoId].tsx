import { useLocalSearchParams } from 'expo-router';
import { ViewerScreen } from '../../../../../components/viewer/ViewerScreen';

export default function PhotoRoute() {
  const { sessionId, photoId } = useLocalSearchParams<{
    sessionId: string;
    photoId: string;
  }>();
  return (
    <ViewerScreen key={photoId} sessionId={sessionId} firstPhotoId={photoId} />
  );
}
