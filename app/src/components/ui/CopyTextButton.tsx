import { SECOND } from '@work-photos/shared/durations';
import { useEffect, useState } from 'react';
import { copyText } from '../../device/sharing';
import { Button } from './Button';

const outcomes = {
  waiting: { label: 'Copy', icon: 'copy' },
  copied: { label: 'Copied', icon: 'check' },
  failed: { label: 'Could not copy', icon: 'alert-circle' },
} as const;

/** Answers in its own label, since a toast would be hidden behind a sheet. */
export const CopyTextButton = ({
  text,
  look = 'plain',
}: {
  text: string;
  look?: 'plain' | 'primary';
}) => {
  const [outcome, setOutcome] = useState<keyof typeof outcomes>('waiting');
  useEffect(() => {
    if (outcome === 'waiting') return;
    const timer = setTimeout(() => setOutcome('waiting'), 3 * SECOND);
    return () => clearTimeout(timer);
  }, [outcome]);

  const copy = () =>
    void copyText(text).then(
      () => setOutcome('copied'),
      () => setOutcome('failed'),
    );
  return <Button look={look} {...outcomes[outcome]} onPress={copy} />;
};
