import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import appIcon from '../../../assets/icon.png';
import { space } from '../../theme/metrics';
import { Row } from '../ui/Row';
import { ThemedText } from '../ui/ThemedText';

export const Masthead = () => (
  <View style={styles.masthead}>
    <Row style={styles.name}>
      <Image
        source={appIcon}
        accessibilityLabel=""
        cachePolicy="memory"
        style={styles.icon}
      />
      <ThemedText kind="display">Work Photos</ThemedText>
    </Row>
    <ThemedText tone="quiet">
      Job-site photos on your own server, out of your camera roll.
    </ThemedText>
  </View>
);

const styles = StyleSheet.create({
  // Takes what height the form leaves, which brings the form within reach of a thumb.
  masthead: {
    flexGrow: 1,
    maxHeight: 280,
    justifyContent: 'center',
    gap: 12,
    paddingVertical: space.sm,
  },
  name: { columnGap: 12 },
  icon: { width: 52, height: 52, borderRadius: 12 },
});
