import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import appIcon from '../../../assets/icon.png';
import { space } from '../../theme/metrics';
import { ThemedText } from '../ui/ThemedText';

export const Masthead = () => (
  <View style={styles.masthead}>
    <Image
      source={appIcon}
      accessibilityLabel=""
      cachePolicy="memory"
      style={styles.icon}
    />
    <ThemedText kind="display">Work Photos</ThemedText>
    <ThemedText tone="quiet">
      Job-site photos on your own server, out of your camera roll.
    </ThemedText>
  </View>
);

const styles = StyleSheet.create({
  masthead: { gap: space.xs, paddingTop: space.xl, paddingBottom: space.md },
  icon: { width: 64, height: 64, borderRadius: 14, marginBottom: 12 },
});
