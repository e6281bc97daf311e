import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { GlyphName } from '../ui/Glyph';
import { Screen } from '../ui/Screen';
import { ScrollingForm } from '../ui/ScrollingForm';

interface InterruptionProps {
  icon: GlyphName;
  title: string;
  detail: string;
  action: string;
  onPress: () => void;
}

/** A whole screen with one thing to say and one way on. */
export const Interruption = ({
  action,
  onPress,
  ...message
}: InterruptionProps) => (
  <Screen>
    <ScrollingForm>
      <EmptyState headingLevel={1} {...message}>
        <Button label={action} onPress={onPress} />
      </EmptyState>
    </ScrollingForm>
  </Screen>
);
