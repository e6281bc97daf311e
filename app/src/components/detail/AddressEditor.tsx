import { limits } from '@work-photos/shared/limits';
import { useAutosave } from '../../hooks/useAutosave';
import { useToast } from '../../hooks/useToast';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { SessionView } from '../../sync/views';
import { isApproximate } from '../start/isApproximate';
import { StatusLine } from '../ui/StatusLine';
import { TextField } from '../ui/TextField';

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
      placeholder="Street and town"
      autoCapitalize="words"
      aside={
        session.locationSource === 'gps' &&
        isApproximate(session) && (
          <StatusLine icon="crosshair" tone="warning" text="approximate" />
        )
      }
      error={overflow}
      {...input}
    />
  );
};
