import { jpegQuality } from '@work-photos/shared/limits';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { ViewfinderProps } from './viewfinderProps';

const copyFrame = async (video: HTMLVideoElement | null) => {
  // While the camera flips, or once it is unplugged, the frame would be black or stale.
  const live =
    video?.srcObject instanceof MediaStream && video.srcObject.active;
  if (!live || video.readyState < video.HAVE_CURRENT_DATA) return undefined;
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return URL.createObjectURL(
    await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: jpegQuality.shot,
    }),
  );
};

/** expo-camera's browser build is fixed at 640 by 480, and is "ready" before it has a frame. */
export const Viewfinder = ({
  ref,
  facing,
  onReady,
  onError,
}: ViewfinderProps) => {
  const video = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(({ message }: Error) => onError(message));

  useEffect(() => {
    const element = video.current;
    if (!element) return;
    const opening = navigator.mediaDevices.getUserMedia({
      video: {
        facingMode: facing === 'front' ? 'user' : 'environment',
        width: 1920,
        height: 1440,
      },
    });
    opening.then((stream) => (element.srcObject = stream), report);
    return () =>
      void opening.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        () => {},
      );
  }, [facing]);

  useImperativeHandle(ref, () => ({
    takeShot: () => copyFrame(video.current),
  }));

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={onReady}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  );
};
