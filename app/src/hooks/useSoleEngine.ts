import { useEffect, useState } from 'react';
import { engine } from '../atoms/engine';
import { claimInstance } from '../device/soleInstance';

/** Runs the engine here until another browser tab takes it over. */
export const useSoleEngine = () => {
  const [displaced, setDisplaced] = useState(false);

  useEffect(() => {
    if (displaced) return;
    void claimInstance(async () => {
      await engine.stop();
      setDisplaced(true);
    }).then(() => engine.start());
  }, [displaced]);

  return { displaced, reclaim: () => setDisplaced(false) };
};
