import { View } from 'react-native';
import { StatusLine } from './StatusLine';

/** An error, beside what caused it. Draws nothing without one. */
export const Problem = ({ text }: { text: string | null | undefined }) =>
  text ? (
    <View role="alert" aria-live="polite">
      <StatusLine icon="alert-circle" tone="danger" text={text} />
    </View>
  ) : null;
