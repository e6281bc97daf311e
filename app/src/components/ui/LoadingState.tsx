import { View } from 'react-native';
import { space } from '../../theme/metrics';
import { Spinner } from './Spinner';

export const LoadingState = () => (
  <View style={{ flexGrow: 1, justifyContent: 'center', padding: space.xl }}>
    <Spinner />
  </View>
);
