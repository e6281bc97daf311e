import { SECOND } from '@work-photos/shared/durations';
import { useImperativeHandle, useRef, type Ref } from 'react';
import type { ShotOwner } from './ports';
import { Viewfinder } from './Viewfinder';
import type { ViewfinderHandle, ViewfinderProps } from './viewfinderProps';
import { withTimeLimit } from './withTimeLimit';

const CAPTURE_LIMIT = 15 * SECOND;

export interface CameraHandle {
  /** Gives the shot's URI. Calls that overlap take turns, and a rejection is fit to show. */
  capture(): Promise<string>;
}

interface CameraPreviewProps extends Omit<ViewfinderProps, 'ref'> {
  ref: Ref<CameraHandle>;
  /** Who gets a shot if the app dies before `capture` answers. */
  owner: ShotOwner;
}

/**
 * Fills its parent, which must be 3:4 because iOS crops the photo to match.
 * Unmounting it during a capture loses that shot.
 */
export const CameraPreview = ({
  ref,
  owner,
  onReady,
  ...settings
}: CameraPreviewProps) => {
  const viewfinder = useRef<ViewfinderHandle>(null);
  const ready = useRef(false);
  const lastTurn = useRef<Promise<unknown>>(null);

  const captureNow = async () => {
    // Android never answers a capture that comes too early.
    if (!ready.current || !viewfinder.current)
      throw new Error('The camera is not ready yet. Try again');
    const uri = await withTimeLimit(
      viewfinder.current.takeShot(owner),
      CAPTURE_LIMIT,
    ).catch(() => null);
    if (!uri) throw new Error('The photo was not taken. Try again');
    return uri;
  };

  useImperativeHandle(ref, () => ({
    capture() {
      const turn = Promise.allSettled([lastTurn.current]).then(captureNow);
      lastTurn.current = turn;
      return turn;
    },
  }));

  return (
    <Viewfinder
      {...settings}
      ref={viewfinder}
      onReady={() => {
        ready.current = true;
        onReady();
      }}
    />
  );
};
