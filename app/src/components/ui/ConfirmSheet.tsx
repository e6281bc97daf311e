import type { ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { Button } from './Button';
import { Problem } from './Problem';
import { Sheet } from './Sheet';
import { ThemedText } from './ThemedText';

interface ConfirmSheetProps {
  title: string;
  /** What goes. The action waits while this is null. */
  consequence: string | null;
  action: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export const ConfirmSheet = ({
  title,
  consequence,
  action,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) => {
  const { run, busy, error } = useAction();
  return (
    <Sheet title={title} onClose={onClose}>
      {consequence ? <ThemedText>{consequence}</ThemedText> : null}
      {children}
      <Problem text={error} />
      <Button
        look="danger"
        label={action}
        busy={busy}
        disabled={!consequence}
        onPress={() => run(() => onConfirm().then(onClose))}
      />
      <Button look="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
};
