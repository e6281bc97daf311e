import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { palettes } from '../../theme/palettes';
import { Button } from '../ui/Button';
import { GlyphButton } from '../ui/GlyphButton';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

interface ShutterRowProps {
  ready: boolean;
  facing: 'back' | 'front';
  onShoot: () => void;
  /** Undefined while the camera cannot be turned. */
  onFlip?: () => void;
  onDone: () => void;
}

export const ShutterRow = ({
  ready,
  facing,
  onShoot,
  onFlip,
  onDone,
}: ShutterRowProps) => (
  <Row style={styles.row}>
    <View style={styles.side}>
      <GlyphButton
        icon="refresh-cw"
        label={
          facing === 'back' ? 'Switch to front camera' : 'Switch to back camera'
        }
        onPress={() => onFlip?.()}
      />
    </View>
    <Touchable
      aria-label="Take photo"
      disabled={!ready}
      onPress={onShoot}
      style={styles.ring}
    >
      <View style={styles.disc} />
    </Touchable>
    <View style={styles.side}>
      <Button look="plain" label="Done" onPress={onDone} />
    </View>
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingVertical: 12, paddingHorizontal: space.sm },
  side: { flex: 1, alignItems: 'center' },
  ring: {
    width: 76,
    height: 76,
    borderRadius: 38,
    borderWidth: 4,
    padding: 3,
    borderColor: palettes.dark.text,
  },
  disc: { flex: 1, borderRadius: 31, backgroundColor: palettes.dark.text },
});
