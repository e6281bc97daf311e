import { expect } from 'vitest';

/** The command failed, and said why in one line. */
export const expectOneLine = (
  { code, output }: { code: number | null; output: string },
  reason: RegExp,
) => {
  expect(output.trimEnd().split('\n')).toEqual([expect.stringMatching(reason)]);
  expect(code).toBe(1);
};
