import { fitInsertion } from '@work-photos/shared/format/fitInsertion';
import { countOf } from '@work-photos/shared/format/quantities';
import { useState } from 'react';

interface AutosaveOptions<Stored> {
  stored: Stored;
  maxLength: number;
  /** Called at each keystroke, with the version that the typing started from. */
  save: (text: string, from: Stored) => void;
}

/**
 * Drives a text input with no Save button. From focus to blur the input keeps
 * its own text, so that a sync never moves the cursor or replaces typing.
 */
export const useAutosave = <Stored extends { text: string }>({
  stored,
  maxLength,
  save,
}: AutosaveOptions<Stored>) => {
  const [draft, setDraft] = useState<{ text: string; from: Stored } | null>(
    null,
  );
  const [leftOut, setLeftOut] = useState(0);
  const current = draft ?? { text: stored.text, from: stored };

  return {
    draft,
    overflow:
      leftOut > 0
        ? `The limit is ${countOf(maxLength, 'character')}, so the last ${countOf(leftOut, 'character')} that you added did not fit`
        : null,
    input: {
      value: current.text,
      onFocus: () => setDraft(current),
      onBlur: () => setDraft(null),
      onChangeText: (typed: string) => {
        const text = fitInsertion(current.text, typed, maxLength);
        setLeftOut(typed.length - text.length);
        setDraft({ ...current, text });
        save(text, current.from);
      },
    },
  };
};
