/** "1 photo", "2,000 photos". */
export const countOf = (count: number, noun: string) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

/** "840 kB", "2.4 MB", "1.3 GB". */
export const byteSize = (bytes: number) => {
  if (bytes < 999_500) return `${Math.round(bytes / 1e3)} kB`;
  const [amount, unit] =
    bytes < 999_500_000 ? [bytes / 1e6, 'MB'] : [bytes / 1e9, 'GB'];
  return `${amount.toFixed(amount < 10 ? 1 : 0)} ${unit}`;
};
