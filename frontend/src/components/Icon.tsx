const strokes = {
  download: 'M12 4v11m-5-5 5 5 5-5M5 20h14',
  clock: 'M12 7v5l3 2m6-2a9 9 0 1 1-18 0 9 9 0 0 1 18 0',
  lock: 'M8 11V7a4 4 0 0 1 8 0v4M5 11h14v10H5zm7 4v2',
  tick: 'm5 13 4 4L19 7',
  warning: 'M12 10v4m0 3v.01M12 3 2 20h20z',
};

export type IconName = keyof typeof strokes;

export const Icon = ({ name }: { name: IconName }) => (
  <svg className="icon" viewBox="0 0 24 24" aria-hidden>
    <path d={strokes[name]} />
  </svg>
);
