/** Cuts to a length in UTF-16 units without splitting an emoji's surrogate pair. */
export const cutText = (text: string, maxLength: number) =>
  text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
