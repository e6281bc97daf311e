import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it has a role, and shows when it is pressed or disabled. */
export const Touchable = ({ style, ...props }: TouchableProps) => (
  <Pressable
    role="button"
    style={({ pressed }) => [
      style,
      pressed && { opacity: 0.6 },
      props.disabled && { opacity: 0.4 },
    ]}
    {...props}
  />
);
