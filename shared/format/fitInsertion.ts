import { cutText } from './cutText';

/** Shortens what was just typed or pasted, and never the text around it, until the whole fits. */
export const fitInsertion = (
  before: string,
  after: string,
  maxLength: number,
) => {
  const excess = after.length - maxLength;
  if (excess <= 0) return after;
  let keptEnd = 0;
  while (
    keptEnd < before.length &&
    before.at(-1 - keptEnd) === after.at(-1 - keptEnd)
  )
    keptEnd += 1;
  const insertionEnd = after.length - keptEnd;
  return cutText(after, insertionEnd - excess) + after.slice(insertionEnd);
};
