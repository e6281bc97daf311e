import { limits } from '@work-photos/shared/limits';
import { isApproximate } from '@work-photos/shared/rules/location';
import { useAutosave } from '../../hooks/useAutosave';
import { useToast } from '../../hooks/useToast';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { SessionView } from '../../sync/views';
import { TextField } from '../ui/TextField';
import { ThemedText } from '../ui/ThemedText';

export const AddressEditor = ({ session }: { session: SessionView }) => {
  const { sessions } = useWorkspace();
  const { attempt } = useToast();
  const { input, overflow } = useAutosave({
    stored: { text: session.address },
    maxLength: limits.addressLength,
    save: (text) => attempt(sessions.setAddress(session.id, text)),
  });
  return (
    <TextField
      wraps
      label="Address"
      icon="map-pin"
      placeholder="Add the address"
      autoCapitalize="words"
      trailing={
        session.locationSource === 'gps' &&
        isApproximate(session) && (
          <ThemedText
            kind="badge"
            tone="warning"
            style={{ marginRight: 12, flexShrink: 0 }}
          >
            approximate
          </ThemedText>
        )
      }
      error={overflow}
      {...input}
    />
  );
};
