export const say = (...lines: string[]) => {
  process.stdout.write(`${lines.join('\n')}\n`);
};

/** Also makes the command end as a failure, so that a scheduled job is noticed. */
export const warn = (line: string) => {
  process.stderr.write(`${line}\n`);
  process.exitCode = 1;
};
