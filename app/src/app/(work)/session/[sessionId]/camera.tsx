import { useLocalSearchParams } from 'expo-router';
import { CameraScreen } from '../../../../components/camera/CameraScreen';

export default function CameraRoute() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <CameraScreen key={sessionId} sessionId={sessionId} />;
}
