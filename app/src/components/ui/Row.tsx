import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/metrics';

interface RowProps extends ViewProps {
  /** Pushes the items to the two ends. */
  spread?: boolean;
  /** Lets items fall to the next line, as large text needs. */
  wrap?: boolean;
}

export const Row = ({ spread, wrap, style, ...props }: RowProps) => (
  <View
    style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.sm },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
