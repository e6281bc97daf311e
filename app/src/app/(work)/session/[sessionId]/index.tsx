import { useLocalSearchParams } from 'expo-router';
import { SessionScreen } from '../../../../components/detail/SessionScreen';

export default function SessionRoute() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  return <SessionScreen key={sessionId} sessionId={sessionId} />;
}
