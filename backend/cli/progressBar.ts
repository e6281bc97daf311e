import { SingleBar } from 'cli-progress';
import type { Progress } from '../backup/copyFiles';

export const progressBar = (): Progress =>
  new SingleBar({
    format:
      '{bar} {percentage}%  {value} of {total} files, {eta_formatted} left',
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  });
