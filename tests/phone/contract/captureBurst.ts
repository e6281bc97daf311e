import { createElement, createRef } from 'react';
import { CameraPreview } from '../../../app/src/device/CameraPreview';
import { newId } from '../../../app/src/device/newId';

/** Mounts the camera with either side's renderer, and captures with no pause between. */
export const captureBurst = async (render, count) => {
  const ref = createRef();
  const owner = { userId: newId(), sessionId: newId() };
  await new Promise((onReady, onError) =>
    render(
      createElement(CameraPreview, {
        ref,
        owner,
        onReady,
        onError,
        facing: 'back',
        flash: 'off',
      }),
    ),
  );
  return Promise.all(
    Array.from({ length: count }, () => ref.current.capture()),
  );
};
