export const say = (...lines: string[]) => {
  process.stdout.write(`${lines.join('\n')}\n`);
};
