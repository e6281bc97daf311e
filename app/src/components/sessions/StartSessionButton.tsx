import { router } from 'expo-router';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../ui/Button';

export const StartSessionButton = ({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}) => (
  <Button
    icon="plus"
    label="Start session"
    style={style}
    onPress={() => router.navigate('/start')}
  />
);
